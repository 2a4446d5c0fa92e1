import withHealthRationale from './healthRationale.config';

const MAIN_ACTIVITY = `
class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents) {
  const config = withHealthRationale(
    { name: 'Plumtally', slug: 'plumtally' },
    { privacyUrl: 'https://api.example.com/privacy' },
  );
  const result = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return result.modResults.contents;
}

it('opens the privacy notice on launch and on a new intent', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);

  expect(contents).toContain('Uri.parse("https://api.example.com/privacy")');
  expect(contents).toMatch(/super\.onNewIntent\(intent\)\s+showPrivacyNoticeIfRequested/);
  expect(contents).toMatch(/super\.onCreate\(null\).*showPrivacyNoticeIfRequested/s);
});

it('changes nothing on a second prebuild', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('fails the build for a MainActivity that it does not recognize', async () => {
  await expect(applyPlugin('class OtherActivity {}')).rejects.toThrow('Failed to match');
});
