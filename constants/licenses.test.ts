import packageJson from '../package.json';
import licenses from './licenses.json';

test('the About screen lists every dependency', () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(packageJson.dependencies)),
  );
});
