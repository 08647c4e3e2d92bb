import { closePartialBlock } from './closePartialBlock';

it.each([
    ['Naps help [^1', 'Naps help '],
    ['Naps **help recall', 'Naps **help recall**'],
    ['Naps **help*', 'Naps **help**'],
    ['Naps **', 'Naps '],
    ['| Study | Gain |\n|--', ''],
    ['| Study |\n|---|\n| Oka', '| Study |\n|---|'],
    ['#### Okafor 2024\n\n', ''],
    ['$$\n\\frac{a', ''],
    ['Findings:\n-', 'Findings:'],
    ['Naps **help** [^1].', 'Naps **help** [^1].'],
])('shows %j as %j', (block, expected) => {
    expect(closePartialBlock(block)).toBe(expected);
});
