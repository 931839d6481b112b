import { randomUUID } from 'node:crypto';
import { media } from '@expat/contract/media';
import sharp from 'sharp';
import type { Client } from '../../client.ts';
import {
  drawBakery,
  drawCoffee,
  drawDumplings,
  drawHotpot,
  drawNoodles,
  drawPizza,
  drawTea,
} from './food-scenes.ts';
import {
  drawBeer,
  drawBooks,
  drawCocktails,
  drawGallery,
  drawGathering,
  drawMusic,
} from './indoor-scenes.ts';
import {
  drawMarket,
  drawMountains,
  drawPark,
  drawSkyline,
  drawStreet,
  drawTemple,
} from './outdoor-scenes.ts';
import { palettes } from './palettes.ts';
import { drawRect } from './shapes.ts';

const sceneRenderers = {
  bakery: drawBakery,
  beer: drawBeer,
  books: drawBooks,
  cocktails: drawCocktails,
  coffee: drawCoffee,
  dumplings: drawDumplings,
  gallery: drawGallery,
  gathering: drawGathering,
  hotpot: drawHotpot,
  market: drawMarket,
  mountains: drawMountains,
  music: drawMusic,
  noodles: drawNoodles,
  park: drawPark,
  pizza: drawPizza,
  skyline: drawSkyline,
  street: drawStreet,
  tea: drawTea,
  temple: drawTemple,
};

export type SceneName = keyof typeof sceneRenderers;

/** Renders an 800 × 600 JPEG. `variant` selects the palette, and an odd value also mirrors the image. */
export function renderSceneImage(scene: SceneName, variant: number): Promise<Buffer> {
  const palette = palettes[variant % palettes.length] ?? palettes[0];
  const shapes = [drawRect([0, 0], [1200, 900], palette.background), ...sceneRenderers[scene](palette)];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 1200 900">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flop(variant % 2 === 1)
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Uploads a scene as `member` and returns the photo id. Each upload can be attached to one item only. */
export async function uploadSceneImage(member: Client, scene: SceneName, variant = 0): Promise<string> {
  const photo = await member.call(
    media.uploadPhoto,
    { id: randomUUID() },
    await renderSceneImage(scene, variant),
  );
  return photo.id;
}
