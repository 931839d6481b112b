import { test } from 'vitest';
import { isFirstSubmission } from '../../../server/src/platform/db/submissions.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

test("another member's user id is rejected as a client-made id", async () => {
  const [author, otherMember] = [await world.member(), await world.member()];

  const submission = world.sql.begin((tx) => isFirstSubmission(tx, otherMember.id, author.id));

  await expectRefusal(submission, 'id_taken');
});
