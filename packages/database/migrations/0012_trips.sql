ALTER TABLE "documents" ADD COLUMN "label" text;
--> statement-breakpoint
CREATE TABLE "trip_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"time" text,
	"city" text,
	"note" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "trip_entries" ADD CONSTRAINT "trip_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "trip_entries_by_user" ON "trip_entries" USING btree ("user_id","end_date");
--> statement-breakpoint
DELETE FROM notifications USING travellers
WHERE travellers.removed_at IS NOT NULL AND notifications.user_id = travellers.user_id AND target = '/documents?traveller=' || travellers.id;
--> statement-breakpoint
INSERT INTO faq_entries (id, topic, question, answer) VALUES
  (gen_random_uuid(), 'documents',
    jsonb_build_object(
      'en', 'Which vaccine do I need, and how long does it last?',
      'id', 'Vaksin apa yang diwajibkan, dan berapa lama berlakunya?'),
    jsonb_build_object(
      'en', E'Saudi Arabia asks for a meningitis (ACWY) vaccination, given at least 10 days before you arrive. A polysaccharide vaccine lasts 3 years and a conjugate one 5, so enter both the date of the shot and the expiry on your certificate.\n\nOther vaccines, such as polio, may be asked for too. Your clinic or agency knows this season’s rules.',
      'id', E'Arab Saudi mewajibkan vaksinasi meningitis (ACWY) paling lambat 10 hari sebelum tiba. Vaksin polisakarida berlaku 3 tahun dan vaksin konjugat 5 tahun, jadi isilah tanggal suntik dan tanggal habis berlaku sesuai sertifikat (buku kuning atau e-ICV).\n\nVaksin lain, misalnya polio, bisa ikut disyaratkan. Tanyakan aturan musim ini kepada klinik atau travel Anda.')),
  (gen_random_uuid(), 'documents',
    jsonb_build_object(
      'en', 'How do I get my visa, and where do I find it?',
      'id', 'Bagaimana mengurus visa, dan di mana melihatnya?'),
    jsonb_build_object(
      'en', E'Most packages include the visa, and say so on their page. Otherwise order one under Services, in good time before you leave. Once the partner has delivered it, open Readiness on your Dashboard and tap Visa.\n\nIf you got your visa elsewhere, upload it under Documents.',
      'id', E'Sebagian besar paket sudah termasuk visa, dan hal itu tertulis di halaman paketnya. Jika belum, pesan visa lewat Layanan jauh hari sebelum berangkat. Setelah mitra mengirimkannya, buka Persiapan di Dasbor lalu ketuk Visa.\n\nJika visa diurus di tempat lain, unggah lewat Dokumen.')),
  (gen_random_uuid(), 'account',
    jsonb_build_object(
      'en', 'How do I change my phone number or e-mail address?',
      'id', 'Bagaimana cara ganti nomor HP atau email?'),
    jsonb_build_object(
      'en', E'Open your Dashboard and tap Edit. Changing a number or an address takes a code that we send to the new one.\n\nIf you have lost the number and cannot sign in, contact our team. Once we are sure that it is you, we replace it.',
      'id', E'Buka Dasbor lalu ketuk Ubah. Untuk mengganti nomor telepon atau email, masukkan kode yang kami kirim ke kontak yang baru.\n\nJika nomor lama hilang dan Anda tidak bisa masuk, hubungi tim kami. Setelah identitas Anda dipastikan, nomornya kami ganti.')),
  (gen_random_uuid(), 'trip',
    jsonb_build_object(
      'en', 'Can I add a flight or a hotel that I booked elsewhere?',
      'id', 'Bisakah menambahkan tiket pesawat atau hotel yang dipesan di tempat lain?'),
    jsonb_build_object(
      'en', 'Yes. Open Trip schedule on your Dashboard and add it there. It then counts towards your nights, shows on your “I am lost” card, and is seen by the family who follow you.',
      'id', 'Bisa. Buka Jadwal perjalanan di Dasbor, lalu tambahkan di sana. Setelah itu malamnya ikut dihitung, hotelnya tampil di kartu “Saya tersesat”, dan keluarga yang memantau Anda bisa melihatnya.'));
--> statement-breakpoint
-- These two are no longer true. An answer that the operator has rewritten is left alone.
UPDATE faq_entries SET answer = jsonb_build_object(
  'en', E'Yes, where the offering asks a deposit. The deposit secures your seats, and you pay the balance in any parts of at least Rp 100.000 by its due date. We remind you beforehand.\n\nFrom the order you can also send a link, so that someone else pays a part.',
  'id', E'Bisa, jika layanannya menyediakan DP. DP mengamankan kursi Anda, lalu sisanya dicicil minimal Rp 100.000 sekali bayar sampai batas pelunasan. Kami ingatkan sebelum jatuh tempo.\n\nDari halaman pesanan, Anda juga bisa mengirim tautan agar orang lain ikut membayar.')
WHERE answer ->> 'en' = 'No. Each order is paid in full, in rupiah. The total is the price times the quantity, and a later change of price does not affect your order.'
  AND answer ->> 'id' LIKE 'Tidak ada DP maupun cicilan.%';
--> statement-breakpoint
UPDATE faq_entries SET answer = jsonb_build_object(
  'en', replace(answer ->> 'en', 'until the order ends, and never the files.', 'until the order ends, and a copy of a file only if you choose to send it.'),
  'id', replace(answer ->> 'id', 'nomor paspor, sampai pesanan berakhir.', 'nomor paspor, sampai pesanan berakhir, kecuali Anda sendiri mengirimkan salinan berkasnya.'))
WHERE answer ->> 'en' LIKE '%until the order ends, and never the files.%';
