const PROGRAM_TONES = ['primary', 'warning', 'success', 'info', 'error'];

/** Academies name their programs freely, so the icon is chosen by keyword. */
const ICON_PATTERNS = [
    ['piano', /piano|피아노/i],
    ['karate', /judo|taekwondo|karate|martial|kendo|유도|태권도|합기도|검도|주짓수/i],
    ['palette-outline', /\barts?\b|paint|draw|미술|그림/i],
    ['swim', /swim|수영/i],
    ['violin', /violin|cello|바이올린|첼로/i],
    ['music-note-outline', /music|vocal|guitar|drum|flute|음악|보컬|드럼|플루트/i],
    ['shoe-ballet', /ballet|dance|발레|댄스|무용/i],
    ['soccer', /soccer|football|축구|풋살/i],
    ['basketball', /basketball|농구/i],
];

/** Returns the `tone` and `icon` of `program`, one of the academy's `programs`. */
export const getProgramAppearance = (program, programs) => ({
    tone: PROGRAM_TONES[programs.indexOf(program) % PROGRAM_TONES.length] ?? 'neutral',
    icon: ICON_PATTERNS.find(([, pattern]) => pattern.test(program))?.[0] ?? 'school-outline',
});
