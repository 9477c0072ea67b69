// The demo's pictures, drawn here so that the project ships nobody's photographs.

import sharp from 'sharp';
import type { Member } from '../server/dev-server';

/** `shapes` is SVG for a 1200 by 800 canvas. */
export async function uploadDrawing(member: Pick<Member, 'call'>, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${shapes}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return (await member.call('POST /files', { file: { bytes, name: 'drawing.jpg' } })).id;
}

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const river = `<rect width="1200" height="800" fill="#FDE7C2"/><circle cx="820" cy="250" r="110" fill="#FFB84D"/>
  ${repeat(13, i => `<circle cx="${i * 100}" cy="${390 + (i % 3) * 18}" r="85" fill="${i % 2 ? '#3F7D5A' : '#2F6B4F'}"/>`)}
  <rect y="420" width="1200" height="380" fill="#2A8F9B"/><path d="M130 590h940l-90 30H230z" fill="#FFF7EA"/>
  ${repeat(8, i => `<g transform="translate(${300 + i * 84} 0)"><circle cy="512" r="15" fill="#7A4A2B"/><path d="M-15 530h30l8 60h-36z" fill="#0B3C49"/><path d="M6 560l-80 130" stroke="#FFF7EA" stroke-width="7"/></g>`)}`;

export const garden = `<rect width="1200" height="800" fill="#DDF1F5"/><rect y="520" width="1200" height="280" fill="#8CBF73"/>
  <path d="M180 300l170-130h500l170 130z" fill="#0D7377"/><rect x="230" y="300" width="740" height="230" fill="#F6E7CF"/>
  ${repeat(6, i => `<rect x="${270 + i * 116}" y="345" width="80" height="230" rx="40" fill="#A9744F"/>`)}
  <rect y="525" width="1200" height="275" fill="#8CBF73"/><rect x="120" y="670" width="960" height="70" rx="12" fill="#7A4A2B"/>
  ${repeat(11, i => `<circle cx="${175 + i * 85}" cy="650" r="38" fill="#2F6B4F"/><circle cx="${185 + i * 85}" cy="${640 + (i % 2) * 18}" r="10" fill="#E4572E"/>`)}`;
