import { subDays } from 'date-fns/subDays';

/** An artwork with no guide, hung some days ago. */
export const artworkRow = (daysAgo: number) => ({
  id: `artwork${daysAgo}`,
  guideId: null,
  imagePath: `artworks/${daysAgo}.jpg`,
  width: 768,
  height: 1024,
  feedback: 'What a lovely drawing!',
  display: 'frame_wood' as const,
  createdAt: subDays(new Date(), daysAgo).toISOString(),
});
