import { randomUUID } from 'node:crypto';
import { media } from '@expat/contract/media';
import { profiles } from '@expat/contract/profiles';
import { cast, type CastName, demoCities } from './cast.ts';
import type { Demo, DemoMember } from './demo.ts';
import { demoProfiles } from './demo-profiles.ts';
import { uploadSceneImage } from './illustrations/index.ts';
import { renderPortrait } from './portraits.ts';

async function seedProfile(member: DemoMember, name: CastName, index: number): Promise<void> {
  const { age, appearance, scenes = [], ...fields } = demoProfiles[name];
  const portrait = await member.call(
    media.uploadPhoto,
    { id: randomUUID() },
    await renderPortrait(appearance, index),
  );
  const sceneIds = await Promise.all(scenes.map((scene) => uploadSceneImage(member, scene, index)));
  await member.call(profiles.saveProfile, {
    ...fields,
    displayName: cast[name].displayName,
    homeCityId: demoCities[cast[name].city],
    birthYear: new Date().getUTCFullYear() - age,
    photoIds: [portrait.id, ...sceneIds],
  });
}

export async function seedProfiles({ members }: Demo): Promise<void> {
  const names = Object.keys(cast) as CastName[];
  await Promise.all(names.map((name, index) => seedProfile(members[name], name, index)));
}
