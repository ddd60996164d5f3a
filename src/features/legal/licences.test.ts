import fontLicences from '../../../assets/licences/fonts.json';
import libraryLicences from '../../../assets/licences/libraries.json';
import { dependencies } from '../../../package.json';

it('has a licence text for exactly the production dependencies', () => {
  const packageNames = [...fontLicences, ...libraryLicences].flatMap(({ packages }) => packages);

  expect(packageNames.sort()).toEqual(Object.keys(dependencies).sort());
});
