import sharp from 'sharp';

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const rect = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const room = (wall: string) =>
  rect(0, 0, 400, 300, wall) +
  rect(0, 222, 400, 78, '#b98d5f') +
  rect(0, 212, 400, 10, '#f4f1ea') +
  repeat(9, (board) => `<path d="M${board * 50} 222L${board * 75 - 100} 300" stroke="#a07548"/>`) +
  '<ellipse cx="200" cy="254" rx="135" ry="10" opacity="0.2"/>';

const box = (x: number, y: number, width: number, height: number) =>
  rect(x, y, width, height, '#cfa068', 2) +
  rect(x, y + height - 3, width, 3, '#a97c48') +
  rect(x + width / 2 - 6, y, 12, height * 0.4, '#ead6b0') +
  rect(x + 8, y + height - 26, 30, 15, '#ffffff') +
  rect(x + 12, y + height - 20, 22, 3, '#0458ab');

const SCENES = {
  dresser:
    room('#d9e2e4') +
    rect(105, 236, 12, 18, '#4a2c17') +
    rect(283, 236, 12, 18, '#4a2c17') +
    rect(98, 84, 204, 156, '#6b4226', 3) +
    rect(90, 76, 220, 11, '#7d5030', 3) +
    repeat(
      3,
      (row) =>
        rect(109, 96 + row * 47, 182, 40, '#845634', 2) + rect(184, 113 + row * 47, 32, 6, '#d9b75f', 3),
    ) +
    '<path d="M226 150l24 11l27 16M238 149l26 14" fill="none" stroke="#ecd9b8" stroke-width="2" stroke-linecap="round"/>',
  sofa:
    room('#ece3d2') +
    rect(155, 28, 90, 62, '#5a4632') +
    rect(160, 33, 80, 52, '#a9c7d6') +
    '<path d="M160 85l26-32l18 20l12-11l24 23z" fill="#5f8468"/>' +
    repeat(2, (side) => rect(84 + side * 222, 236, 10, 18, '#4a2c17')) +
    rect(84, 122, 232, 116, '#35605c', 16) +
    repeat(
      2,
      (seat) =>
        rect(100 + seat * 101, 132, 99, 58, '#42736e', 10) +
        rect(100 + seat * 101, 188, 99, 28, '#4d827c', 8),
    ) +
    repeat(2, (side) => rect(68 + side * 232, 166, 32, 74, '#2e5551', 12)),
  boxes:
    room('#e4dfe9') +
    box(72, 178, 92, 76) +
    box(168, 164, 78, 90) +
    box(250, 190, 82, 64) +
    box(86, 120, 70, 58) +
    box(172, 110, 70, 54),
  piano:
    room('#e7d8cf') +
    rect(96, 78, 208, 170, '#23201f', 4) +
    rect(110, 92, 180, 58, '#332f2d', 2) +
    rect(172, 108, 56, 42, '#f7f3e8') +
    rect(86, 160, 228, 30, '#161414', 3) +
    repeat(26, (key) => rect(96 + key * 8, 164, 7.2, 18, '#fbfaf5')) +
    repeat(25, (key) => ([2, 6].includes(key % 7) ? '' : rect(101.5 + key * 8, 164, 4.5, 11, '#161414'))) +
    repeat(2, (side) => rect(90 + side * 208, 188, 12, 68, '#161414')),
};

export type Scene = keyof typeof SCENES;

export async function picture(scene: Scene): Promise<Blob> {
  const drawing = Buffer.from(`<svg width="1200" height="900" viewBox="0 0 400 300">${SCENES[scene]}</svg>`);
  return new Blob([await sharp(drawing).jpeg().toBuffer()]);
}
