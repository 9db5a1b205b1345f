const DIAGRAMS = [
  ['Q2 roadmap', 'Sign-in', 'Portal', 'Launch'],
  ['Warehouse', 'Dock 2', 'Packing', 'Returns'],
  ['Mezzanine', 'Stairs', 'Shelves', 'Lift'],
];

/** Returns a 1200 × 900 JPEG that stands in for a photo. */
export async function drawWhiteboard(index: number): Promise<Uint8Array> {
  const [title = '', ...labels] = DIAGRAMS[index % DIAGRAMS.length] ?? [];
  const canvas = new OffscreenCanvas(1200, 900);
  const context = canvas.getContext('2d')!;

  context.fillStyle = '#9aa0a6';
  context.fillRect(0, 0, 1200, 900);
  context.fillStyle = '#f3f5f6';
  context.fillRect(24, 24, 1152, 852);
  Object.assign(context, {
    font: 'italic bold 64px sans-serif',
    textAlign: 'center',
    lineWidth: 9,
    fillStyle: '#23324d',
  });
  context.fillText(title, 600, 150);

  for (const [step, label] of labels.entries()) {
    const [left, top] = [190 + step * 240, 230 + step * 200];
    context.strokeStyle = ['#1d5fc9', '#1e7444', '#c2410c'][(step + index) % 3] ?? '';
    context.beginPath();
    context.roundRect(left, top, 340, 140, 28);
    if (step > 0) {
      context.moveTo(left - 120, top - 60);
      context.quadraticCurveTo(left - 120, top + 70, left, top + 70);
    }
    context.stroke();
    context.fillText(label, left + 170, top + 92);
  }
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })).bytes();
}
