export interface DemoStory {
  caption: string | null;
  tags: string[];
}

/** Each fits any car, because the pictures can come from any directory. */
export const DEMO_STORIES: DemoStory[] = [
  { caption: 'Heard it two streets away and ran. Worth every step.', tags: ['streetspot', 'sound'] },
  { caption: 'The owner saw my camera and let me take my time. Thank you, whoever you are.', tags: ['ownerstory'] },
  { caption: 'Three weekends of near misses, and today it was simply parked there.', tags: ['bucketlist', 'finally'] },
  { caption: 'Photos do not do this paint justice.', tags: ['paint', 'spec'] },
  { caption: 'Went out for bread. Came home with this and no bread.', tags: ['streetspot', 'luckyfind'] },
  { caption: 'First to arrive at the meet and the last one I stopped looking at.', tags: ['carsandcoffee', 'meet'] },
  { caption: null, tags: ['sideprofile'] },
  { caption: 'Driven, not stored. Stone chips on the nose and all the better for it.', tags: ['driven'] },
  { caption: 'I would not change a single thing about this spec.', tags: ['spec', 'dreamgarage'] },
  { caption: 'Waited forty minutes for the van next to it to leave.', tags: ['streetspot', 'worththewait'] },
  { caption: 'The one I had on my bedroom wall.', tags: ['postercar', 'bucketlist'] },
  { caption: 'Everyone walked straight past it. Their loss.', tags: ['underrated'] },
  { caption: 'Same owner since new, he told me. It still gets washed by hand every Sunday.', tags: ['ownerstory'] },
  { caption: 'That cold start woke the whole street.', tags: ['coldstart', 'sound'] },
  { caption: null, tags: [] },
  { caption: 'Best stop of the whole road trip.', tags: ['roadtrip'] },
  { caption: 'Missed my train for this one. No regrets.', tags: ['luckyfind'] },
  { caption: 'The closer you look, the better it gets.', tags: ['details', 'design'] },
  { caption: 'Sits exactly right on those wheels.', tags: ['stance', 'wheels'] },
  { caption: 'My daughter saw it first, so the credit is hers.', tags: ['weekend'] },
  { caption: 'Only the second one I have ever seen in person.', tags: ['rarefind'] },
  { caption: 'Still ticking as it cooled down.', tags: ['driven', 'weekend'] },
  { caption: 'A proper send-off for the weekend.', tags: ['weekend', 'meet'] },
];
