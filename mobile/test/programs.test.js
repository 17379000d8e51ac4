import { getProgramAppearance } from '../src/theme/programs';

test.each([
    ['Painting', 'palette-outline'],
    ['Art', 'palette-outline'],
    ['Martial arts', 'karate'],
    ['Starter swimming', 'swim'],
    ['어린이 수영', 'swim'],
    ['Chess', 'school-outline'],
])('shows the program %s with the icon %s', (program, expectedIcon) => {
    expect(getProgramAppearance(program, [program]).icon).toBe(expectedIcon);
});
