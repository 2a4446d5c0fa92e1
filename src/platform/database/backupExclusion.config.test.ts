import withDatabaseBackupExclusion from './backupExclusion.config';

const APP_DELEGATE = `
  ) -> Bool {
    let delegate = ReactNativeDelegate()
  }`;

async function applyPlugin(contents) {
  const config = withDatabaseBackupExclusion({ name: 'Plumtally', slug: 'plumtally' });
  const result = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return result.modResults.contents;
}

it('excludes the database directory before React Native starts', async () => {
  expect(await applyPlugin(APP_DELEGATE)).toMatch(/isExcludedFromBackup = true.*let delegate/s);
});

it('changes nothing on a second prebuild', async () => {
  const contents = await applyPlugin(APP_DELEGATE);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('fails the build for an AppDelegate that it does not recognize', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
