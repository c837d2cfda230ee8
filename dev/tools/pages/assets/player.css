body {
  margin: 0;
  overflow: hidden;
  background: var(--black);
  color: var(--white);
  font: 0.8rem var(--font);
}
img {
  position: fixed;
  width: 100%;
  height: 100%;
  object-fit: cover;
  animation: pass 18s -2s linear infinite;
}
img:nth-of-type(2) {
  animation-delay: -14s;
}
img:nth-of-type(3) {
  animation-delay: -8s;
}
footer {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 1rem;
  padding: 0.35rem 0.75rem;
  background: var(--black);
  white-space: nowrap;
}
footer::before {
  content: '';
  position: absolute;
  inset: -3px 0 auto;
  height: 3px;
  background: var(--gold);
  transform-origin: left;
  animation: advance 18s linear infinite;
}
body:has(:checked) img,
footer:has(:checked)::before {
  animation-play-state: paused;
}
@keyframes pass {
  0% {
    opacity: 0;
    scale: 1;
  }
  8%,
  38% {
    opacity: 1;
  }
  46%,
  100% {
    opacity: 0;
    scale: 1.2;
  }
}
@keyframes advance {
  from {
    scale: 0 1;
  }
}
