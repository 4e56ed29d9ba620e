import { absentSingers, EVERYONE, toggleSinger } from './singers';

test('toggling a pumpkin adds it to the singers in order', () => {
  expect(toggleSinger([3], 1)).toEqual([1, 3]);
});

test('toggling a singer takes it out', () => {
  expect(toggleSinger([1, 3], 1)).toEqual([3]);
});

test('picking one pumpkin after All gives it the part alone', () => {
  expect(toggleSinger(EVERYONE, 2)).toEqual([2]);
});

test('toggling drops a singer from the file for whom there is no toggle', () => {
  expect(toggleSinger([9], 1)).toEqual([1]);
});

test('singers above the pumpkin count are absent', () => {
  expect(absentSingers([1, 3, 4], 2)).toEqual([3, 4]);
});

test('nobody is absent from All, however few are on stage', () => {
  expect(absentSingers(EVERYONE, 2)).toEqual([]);
});
