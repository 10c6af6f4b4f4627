import { BURST_MS, FADE_FROM, PIECES } from '@/utils/confetti';

function play(canvas: HTMLCanvasElement | null) {
  const pen = canvas?.getContext('2d');
  if (!canvas || !pen) return;
  let started: number | undefined;

  const draw = (now: number) => {
    const time = (now - (started ??= now)) / BURST_MS;
    // Setting the size also clears the canvas.
    const width = (canvas.width = canvas.clientWidth);
    const height = (canvas.height = canvas.clientHeight);
    if (time >= 1) return;
    pen.globalAlpha = Math.min(1, (1 - time) / (1 - FADE_FROM));
    for (const { x, y, spin, look } of PIECES) {
      pen.setTransform(1, 0, 0, 1, width / 2 + x(time), height * 0.38 + y(time));
      pen.rotate((spin * time * Math.PI) / 180);
      pen.fillStyle = look.backgroundColor ?? '';
      pen.beginPath();
      pen.roundRect(-look.width / 2, -look.height / 2, look.width, look.height, look.borderRadius);
      pen.fill();
    }
    frame = requestAnimationFrame(draw);
  };
  let frame = requestAnimationFrame(draw);
  return () => cancelAnimationFrame(frame);
}

/** One canvas: an element for each piece costs so much per frame that it slows the next tap. */
export function Burst() {
  return (
    <canvas ref={play} aria-hidden className="pointer-events-none absolute inset-0 h-full w-full" />
  );
}
