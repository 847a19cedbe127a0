import { appendOptions, parseOptionList, setOptionText } from '../optionList';

describe('parseOptionList', () => {
  it.each([
    ['lines', 'Shed\nWater tank\nFence'],
    ['a spreadsheet column', 'Shed\r\nWater tank\r\nFence\r\n'],
    ['a spreadsheet row', 'Shed\tWater tank\tFence\r\n'],
    ['blank lines and indentation', '\n  Shed \n\n\tWater   tank\n\nFence'],
    ['dashes', '- Shed\n- Water tank\n-Fence'],
    ['Word bullets', '\uf0b7\tShed\no\tWater tank\n•\tFence'],
    ['numbering', '1. Shed\n2) Water tank\n10.Fence'],
    ['lettering', '(a) Shed\nb. Water tank\nC) Fence'],
    ['a checklist', '- [ ] Shed\n- [x] Water tank\n☐ Fence'],
    ['commas', 'Shed, Water tank,Fence'],
    ['semicolons', 'Shed; Water tank; Fence;'],
    ['bullets on one line', '• Shed • Water tank • Fence'],
    ['quoted lines with trailing commas', '"Shed",\n“Water tank”,\n"Fence"'],
    ['invisible characters', '\ufeffShed\u200b\u2028Water\u00a0tank\u2028Fence'],
    ['repeats', 'Shed\nWater tank\nshed\nFence'],
  ])('reads %s', (_description, text) => {
    expect(parseOptionList(text)).toEqual(['Shed', 'Water tank', 'Fence']);
  });

  it.each([
    '-5 to 0',
    '1.5 m or less',
    '1-25%',
    '2 storeys',
    'E. regnans',
    'Yes, with care',
    'N/A',
  ])('keeps the line %j intact', (line) => {
    expect(parseOptionList(`${line}\nOther`)).toEqual([line, 'Other']);
  });

  it.each([
    ['Metal (steel, zinc), Tile', ['Metal (steel, zinc)', 'Tile']],
    ['"Yes, with care",No', ['Yes, with care', 'No']],
    ['Under 5,000 L, Over 5,000 L', ['Under 5,000 L', 'Over 5,000 L']],
    ['Yes, with care; No', ['Yes, with care', 'No']],
    ['1,2,3', ['1', '2', '3']],
  ])('splits %j only between items', (text, expected) => {
    expect(parseOptionList(text)).toEqual(expected);
  });

  it('returns no options for blank text', () => {
    expect(parseOptionList(' \n ')).toEqual([]);
  });
});

describe('appendOptions', () => {
  it('drops blank rows and additions that are already listed', () => {
    expect(appendOptions(['Shed', '', ''], ['SHED', 'Fence'])).toEqual(['Shed', 'Fence']);
  });
});

describe('setOptionText', () => {
  it('keeps typed commas and spaces in one row', () => {
    expect(setOptionText(['', 'No'], 0, 'Yes, with ')).toEqual(['Yes, with ', 'No']);
  });

  it('expands pasted lines at the index', () => {
    const options = setOptionText(['None', '', 'Unknown', ''], 1, '- Minor\n- Major');

    expect(options).toEqual(['None', 'Minor', 'Major', 'Unknown']);
  });

  it('removes the line break after one spreadsheet cell', () => {
    expect(setOptionText([''], 0, 'Minor\r\n')).toEqual(['Minor']);
  });
});
