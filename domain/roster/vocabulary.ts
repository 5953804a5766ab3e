import type { Position } from '@/domain/schemas/common';

// The words of pasted lists. A row's strings are English, Spanish, French, German and Italian, in
// the form that `splitIntoWords` gives, with commas between the entries.

export const COLUMN_ROLES = [
  'number',
  'name',
  'firstName',
  'lastName',
  'position',
  'ignore',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Splits `text` into lower-case words without accents or punctuation. "#" is a word. */
export function splitIntoWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/\p{M}|['’]/gu, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+|#/gu) ?? [];
}

/** Returns the key of `text` in the tables below: "Point-guard" is "pointguard". */
export function getWordKey(text: string): string {
  return splitIntoWords(text).join('');
}

function listKeys(...entryLists: string[]): string[] {
  return entryLists
    .join(',')
    .replaceAll(' ', '')
    .split(',')
    .filter((key) => key !== '');
}

function createTable<Value>(rows: [Value, ...string[]][]): Map<string, Value> {
  return new Map(
    rows.flatMap(([value, ...entryLists]) => listKeys(...entryLists).map((key) => [key, value])),
  );
}

export const HEADING_ROLES = createTable<ColumnRole>([
  ['number', '#, no, num, number', 'numero, nro', 'n', 'nr, nummer', 'numero'],
  [
    'number',
    'jersey, shirt, uniform, kit, vest, singlet, bib',
    'dorsal, camiseta',
    'maillot, dossard',
    'trikot, trikotnr, trikotnummer, ruckennummer',
    'maglia',
  ],
  [
    'name',
    'name, names',
    'nombre, nombres, nombre y apellidos',
    'nom',
    'namen',
    'nome, nominativo',
  ],
  [
    'name',
    'player, players, athlete, child, student',
    'jugador, jugadora',
    'joueur, joueuse',
    'spieler, spielerin',
    'giocatore, giocatrice, atleta',
  ],
  [
    'firstName',
    'first, first name, first names, given name, given names, forename, forenames',
    '',
    'prenom',
    'vorname',
    '',
  ],
  [
    'lastName',
    'last, last name, family name, surname',
    'apellido, apellidos',
    'nom de famille',
    'nachname, familienname',
    'cognome',
  ],
  [
    'position',
    'pos, position, positions, role',
    'posicion, puesto',
    'poste',
    'position',
    'ruolo, posizione',
  ],
  ['ignore', 'age, grade, year, yr, class, dob', 'edad', 'age', 'alter, jahrgang', 'eta'],
  [
    'ignore',
    'height, ht, weight, wt, size, shirt size',
    'altura, talla',
    'taille',
    'große',
    'altezza, taglia',
  ],
  [
    'ignore',
    'gender, sex, team, club, school',
    'sexo, equipo',
    'sexe, equipe',
    'geschlecht, verein',
    'sesso, squadra',
  ],
  ['ignore', 'parent, parent name, guardian, guardian name, contact, email, phone, notes'],
]);

/** Words that leave the role of a heading as it is: "Player's full name" is "name". */
export const HEADING_QUALIFIERS = new Set(
  listKeys(
    'player, players, athlete, child, childs, student, squad, playing, primary, main, full',
    'de, del, completo',
    'du',
    '',
    'di',
  ),
);

export const POSITIONS = createTable<Position>([
  [
    'PG',
    'pg, point guard, point',
    'base',
    'meneur, meneuse',
    'aufbau, aufbauspieler, aufbauspielerin',
    'play, playmaker',
  ],
  ['SG', 'sg, shooting guard, g, guard', 'escolta', 'arriere', '', 'guardia'],
  [
    'SF',
    'sf, small forward, f, forward, wing',
    'alero, alera',
    'ailier, ailiere',
    'flugel, flugelspieler, flugelspielerin',
    'ala, ala piccola',
  ],
  ['SF', 'gf, fg, guard forward, forward guard'],
  [
    'PF',
    'pf, power forward',
    'ala pivot',
    'ailier fort, ailiere forte',
    '',
    'ala grande, ala forte',
  ],
  ['PF', 'fc, cf, forward centre, centre forward, forward center, center forward'],
  ['C', 'c, centre, center, post', 'pivot, pivote', 'pivot', 'center', 'centro'],
]);

/** The keys of `POSITIONS` that people also have as a name. */
export const POSITION_LIKE_NAMES = new Set(
  listKeys('point, post, wing', 'base', '', 'flugel', 'ala, guardia'),
);

/** Remarks that stand beside a player's name and are no part of it. */
export const REMARKS = new Set(
  listKeys(
    'captain, team captain, vice captain, co captain, capt, injured, new, fr, soph, jr, sr',
    'capitan, capitana',
    'capitaine',
    'kapitan',
    'capitano',
  ),
);

/** Words that mark a line as a member of staff. */
const STAFF_WORDS = new Set(
  listKeys(
    'coach, coaches, assistant, manager, physio, staff',
    'entrenador, entrenadora',
    'entraineur',
    'trainer, trainerin',
    'allenatore, allenatrice',
  ),
);

/** Words of titles, group headings, totals and messages, which a name does not hold. */
const NON_NAME_WORDS = new Set(
  listKeys(
    'roster, squad, team, player, players, name, names, number, position, lineup, season, basketball, club, sep',
    'seniors, juniors, sophomores, freshmen, varsity, girls, boys, starters, starting, bench, subs, reserves',
    'guards, forwards, centres, centers, bigs, total, totals, average, averages',
    'hi, hello, hey, thanks, thank, cheers, regards, please, everyone, sent',
    'the, for, at, is, are, our, we, vs, game, match, training, practice',
    'tomorrow, tonight, monday, tuesday, wednesday, thursday, friday, saturday, sunday',
    'equipo, plantilla, jugadores, jugadoras, infantil, cadete, hola, gracias',
    'equipe, effectif, joueurs, joueuses, bonjour, merci',
    'mannschaft, kader, spieler, gesamt, summe, hallo, danke',
    'squadra, giocatori, giocatrici, totale, totali, ciao, grazie',
  ),
);

export function hasStaffWord(text: string): boolean {
  return splitIntoWords(text).some((word) => STAFF_WORDS.has(word));
}

export function hasNonNameWord(text: string): boolean {
  return splitIntoWords(text).some((word) => NON_NAME_WORDS.has(word) || STAFF_WORDS.has(word));
}
