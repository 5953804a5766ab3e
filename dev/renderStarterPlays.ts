// `npm run film-strips -- [id…]`: saves each starter play as `screenshots/film-strips/<id>.png`.
import { listStarterPlays } from '@/domain/starterPlays/starterPlays';

import { saveFilmStrip } from './filmStrip';

async function main(): Promise<void> {
  const ids = process.argv.slice(2);
  for (const starterPlay of listStarterPlays()) {
    if (ids.length > 0 && !ids.includes(starterPlay.id)) continue;
    const filePath = `screenshots/film-strips/${starterPlay.id}.png`;
    await saveFilmStrip([starterPlay.createPlay()], filePath);
    console.log(filePath);
  }
}

void main();
