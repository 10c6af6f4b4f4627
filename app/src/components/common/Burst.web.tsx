import { BURST_MS, FADE, MOMENTS, PIECES } from './burstPieces';

const flights = PIECES.map(({ x, y, spin }) =>
  MOMENTS.map((offset, step) => ({
    offset,
    transform: `translate(${x[step]}px, ${y[step]}px) rotate(${spin * offset}deg)`,
  })),
);

function play(stage: HTMLDivElement | null): void {
  const timing = { duration: BURST_MS, fill: 'forwards' } as const;
  [...(stage?.children ?? [])].forEach((piece, index) => {
    piece.animate(flights[index] ?? [], timing);
    piece.animate({ offset: FADE.inputRange, opacity: FADE.outputRange }, timing);
  });
}

/** The browser's own animations: Animated would render every piece again for every frame. */
export function Burst() {
  return (
    <div ref={play} aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {PIECES.map(({ look }, index) => (
        <div key={index} style={look} />
      ))}
    </div>
  );
}
