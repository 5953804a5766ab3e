import { createPlay } from '@/domain/play/createPlay';
import type { DefenceId } from '@/domain/play/defences';
import { createIllustrationPlay } from '@/domain/play/illustrationPlay';
import type { Format } from '@/domain/schemas/common';
import type { Play } from '@/domain/schemas/play';
import { drawScenes, type SceneScript } from '@/domain/tools/drawScenes';
import { subDays } from 'date-fns';

interface SamplePlay {
  name: string;
  format: Format;
  formationId: string;
  defenceId: DefenceId;
  tags: string[];
  scenes: SceneScript[];
}

// prettier-ignore
const SAMPLE_PLAYS: SamplePlay[] = [
  {
    name: 'Check-ball give-and-go', format: 'THREE', formationId: 'top-and-wings', defenceId: 'man',
    tags: ['Man'],
    scenes: [
      {
        note: '1 passes to the wing, and x1 jumps to the ball.',
        strokes: [['AUTO', [1.8, 7.5], [4.4, 13]], ['AUTO', [3.3, 7.5], [3.9, 9]]],
      },
      {
        note: 'One dribble towards the corner opens the passing lane.',
        strokes: [['AUTO', [4.4, 13], [7.4, 14.3]]],
      },
      {
        note: '1 cuts behind x1 for the return pass and the lay-up.',
        strokes: [
          ['AUTO', [1.8, 7.5], [4.6, 6.5], [7.6, 7.9]],
          ['AUTO', [7.4, 14.3], [7.6, 7.9]],
          ['AUTO', [7.6, 7.9], [9.4, 7.5]],
        ],
      },
    ],
  },
  {
    name: 'Press break', format: 'FIVE', formationId: 'press-break', defenceId: 'none',
    tags: ['Press'],
    scenes: [
      {
        note: '1 breaks to the ball side for the inbound. 2 clears up the sideline.',
        strokes: [
          ['AUTO', [6, 11.5], [9, 13], [14, 13.4]],
          ['AUTO', [4.5, 5.5], [5, 9.5], [3.8, 12.8]],
          ['AUTO', [-0.5, 10.5], [3.8, 12.8]],
        ],
      },
      {
        note: '5 flashes to the middle. 4 steps in behind the ball as the safety.',
        strokes: [
          ['AUTO', [16, 9.5], [10.5, 7.5]],
          ['AUTO', [3.8, 12.8], [10.5, 7.5]],
          ['AUTO', [-0.5, 10.5], [3, 4.5]],
        ],
      },
      {
        note: '5 turns and hits 3, who runs the weak-side lane. 2 fills the other.',
        strokes: [
          ['AUTO', [13, 2], [20, 2.2]],
          ['AUTO', [14, 13.4], [22, 13]],
          ['AUTO', [10.5, 7.5], [20, 2.2]],
        ],
      },
      {
        note: 'Attack the rim before the press recovers.',
        strokes: [
          ['AUTO', [20, 2.2], [23, 3.4], [25, 6]],
          ['AUTO', [22, 13], [25.4, 9.8]],
          ['AUTO', [10.5, 7.5], [19, 7.5]],
          ['AUTO', [25, 6], [26.4, 7.5]],
        ],
      },
    ],
  },
  {
    name: 'Box inbound, corner three', format: 'FIVE', formationId: 'box-inbound', defenceId: 'none',
    tags: ['Inbound', 'Late game'],
    scenes: [
      {
        note: '5 screens up for 2, who sprints to the corner and shoots off the catch.',
        strokes: [
          ['AUTO', [25.4, 10.2], [22.2, 10]],
          ['AUTO', [22.2, 10], [23.4, 12.9], [25.8, 14.5]],
          ['AUTO', [28.5, 11], [25.8, 14.5]],
          ['AUTO', [22.2, 5], [19, 7]],
          ['AUTO', [25.8, 14.5], [26.4, 7.5]],
        ],
      },
    ],
  },
  {
    name: 'Pick and roll', format: 'THREE', formationId: 'high-post', defenceId: 'none',
    tags: ['Man'],
    scenes: [
      { note: '3 sets the ball screen.', strokes: [['AUTO', [5.2, 10], [2, 8]]] },
      {
        note: '1 turns the corner and 3 rolls. 2 lifts behind the play.',
        strokes: [
          ['AUTO', [1.8, 7.5], [1.6, 9.6], [3, 11.4], [5.4, 12]],
          ['AUTO', [2.5, 8.3], [5, 7.4], [7.8, 8]],
          ['AUTO', [6.5, 0.8], [4.4, 1.5], [2.8, 3.4]],
        ],
      },
      {
        note: 'Pocket pass to the roller.',
        strokes: [['AUTO', [5.4, 12], [7.8, 8]], ['AUTO', [7.8, 8], [9.4, 7.5]]],
      },
    ],
  },
  {
    name: 'Pass, cut and fill', format: 'FIVE', formationId: '5-out', defenceId: 'none',
    tags: ['Man'],
    scenes: [
      { note: '1 passes to the wing.', strokes: [['AUTO', [18.7, 7.5], [21.2, 13]]] },
      {
        note: '1 cuts to the rim and leaves by the weak side. 3 and 4 each fill one spot.',
        strokes: [
          ['ARROW_SOLID', [18.7, 7.5], [25.4, 7.5], [26.6, 0.45]],
          ['AUTO', [21.2, 2], [19.3, 4.5], [18.7, 7.5]],
          ['AUTO', [26.6, 0.45], [23.6, 0.5], [21.2, 2]],
        ],
      },
      { note: 'Swing the ball and go again.', strokes: [['AUTO', [21.2, 13], [18.7, 7.5]]] },
    ],
  },
  {
    name: 'High-low against 2-3', format: 'FIVE', formationId: '1-4-high', defenceId: '2-3',
    tags: ['Zone'],
    scenes: [
      {
        note: 'Pass to the wing to pull x4 out. 5 dives to the short corner.',
        strokes: [
          ['AUTO', [18.2, 7.5], [22, 13.6]],
          ['AUTO', [25.4, 11.8], [22.6, 12.2]],
          ['AUTO', [22, 9.95], [24.8, 10.2], [27, 11.6]],
        ],
      },
      {
        note: 'The short-corner catch draws x5.',
        strokes: [['AUTO', [22, 13.6], [27, 11.6]], ['AUTO', [25, 7.5], [27.4, 10.2]]],
      },
      {
        note: '4 dives into the space that x5 left.',
        strokes: [
          ['AUTO', [22, 5.05], [24.6, 7.4]],
          ['AUTO', [27, 11.6], [24.6, 7.4]],
          ['AUTO', [24.6, 7.4], [26.4, 7.5]],
        ],
      },
    ],
  },
];

/** Returns plays in both formats, drawn with the Board's own tools, newest first. */
export function createSamplePlays(): Play[] {
  const plays = [
    { ...createIllustrationPlay(), tags: ['Man'] },
    ...SAMPLE_PLAYS.map(({ tags, scenes, ...options }) => ({
      ...drawScenes(createPlay(options), scenes),
      tags,
    })),
  ];
  return plays.map((play, index) => ({
    ...play,
    updatedAt: subDays(new Date(), index * index).toISOString(),
  }));
}
