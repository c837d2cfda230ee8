// Loaded into the measured server before its entry. It answers each message with what the process has used.
const SAMPLE_MS = 100;

let peakBytes = 0;
const sample = () => (peakBytes = Math.max(peakBytes, process.memoryUsage.rss()));
setInterval(sample, SAMPLE_MS).unref();

process.on('message', () => {
  const { user, system } = process.cpuUsage();
  process.send?.({ cpuMs: (user + system) / 1000, peakMb: sample() / 2 ** 20 });
  peakBytes = 0;
});
process.on('disconnect', () => process.exit());
