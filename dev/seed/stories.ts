import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { media } from '@expat/contract/media';
import { stories, type StoryContent } from '@expat/contract/stories';
import { serialiseBody } from '@expat/contract/story-body/serialise';
import type { Client } from '../client.ts';
import { demoStories, type DemoStory } from './demo-stories.ts';
import { demoVenues } from './demo-venues.ts';
import type { Demo } from './demo.ts';
import { uploadSceneImage } from './illustrations/index.ts';

async function uploadBodyPart(author: Client, part: DemoStory['body'][number]): Promise<string> {
  if (typeof part === 'string') return part;
  if (Array.isArray(part))
    return serialiseBody([{ type: 'photo', mediaId: await uploadSceneImage(author, ...part) }]);

  const file = await readFile(join(import.meta.dirname, 'data', part.videoFile));
  const video = await author.call(media.uploadVideo, { id: randomUUID() }, file);
  return serialiseBody([{ type: 'video', mediaId: video.id }]);
}

async function uploadStoryMedia(author: Client, story: DemoStory): Promise<StoryContent> {
  const htmlParts = await Promise.all(story.body.map((part) => uploadBodyPart(author, part)));
  return {
    title: story.title,
    bodyHtml: htmlParts.join(''),
    coverId: story.cover ? await uploadSceneImage(author, ...story.cover) : null,
    venueIds: story.venues.map((key) => demoVenues[key].id),
    publish: !story.isDraft,
  };
}

export async function seedStories(demo: Demo): Promise<void> {
  const uploads = await Promise.all(
    Object.values(demoStories).map(async (story) => ({
      story,
      content: await uploadStoryMedia(demo.members[story.author], story),
    })),
  );
  for (const { story, content } of uploads) {
    demo.goBack({ days: story.daysAgo });
    await demo.members[story.author].call(stories.createStory, { id: story.id, ...content });
  }
}
