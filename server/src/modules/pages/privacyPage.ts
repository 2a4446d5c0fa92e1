import type { Config } from '../../config/config.ts';
import { escapeHtml, renderEmailLink, renderPage } from './html.ts';

export function renderPrivacyPage({ OPERATOR_NAME, CONTACT_EMAIL }: Config): string {
  return renderPage(
    'Privacy notice',
    `<p>This Plumtally service is run by ${escapeHtml(OPERATOR_NAME)}. For any question or request
      about your data, write to ${renderEmailLink(CONTACT_EMAIL)}.</p>

    <h2>What we store</h2>
    <p>Your account: email address, date of birth, name if you give one, and a scrambled form of
      your password.</p>
    <p>Each profile: name, date of birth, condition, limits, food, mood, symptoms, medications,
      doses, lab results, diagnoses, your own foods and recipes, emergency card and reports. If you
      connect a device, also daily steps, resting heart rate and sleep.</p>
    <p>We use this only to provide the app to you. We show no ads, sell no data, and use no
      tracking or analytics services.</p>

    <h2>Who can see it</h2>
    <p>The members of a profile's care team see that profile, your name, and which entries you
      wrote. If you give no name, they see the part of your email address before the @. The
      profile's owner decides who is a member. Every member can open the profile's reports and
      export its data. Beyond that, reports and exports go only where a member sends them.</p>

    <h2>Children</h2>
    <p>A child under 13 has no account. A parent or guardian creates and controls their
      profile.</p>

    <h2>Location, camera and recipes</h2>
    <p>Nearby sends your position, rounded to about 100 m, or the place you type, to our server for
      that search. We don't keep it. The map is drawn by Google Maps, which learns the area shown.
      The camera only reads barcodes, and no picture leaves your phone. A recipe partner learns
      nothing about you.</p>

    <h2>Apple Health, Health Connect and Fitbit</h2>
    <p>After you connect one of these, we read only steps, resting heart rate and sleep, also in the
      background. The daily figures are stored on our server, and shown to the care team and in
      reports. We never write to these sources, and never use their data for advertising.</p>
    <p>For Fitbit, our server keeps an encrypted key to your Google account's health data.
      Disconnecting in Devices ends our access. The days already imported stay until you remove
      them there.</p>

    <h2>Research</h2>
    <p>Research is off unless an adult owner turns it on for a profile. We then export records
      dated from that day on, de-identified: without names, notes, dates, times or locations. The
      owner or the patient can withdraw at any time. That stops future exports, but earlier ones
      cannot be recalled. Data from Fitbit and Google Health is never included.</p>

    <h2>Your copy, and deletion</h2>
    <p>"Export my data" in the app gives you a profile's whole record. You can correct or delete
      any entry, and delete a profile or your account in Settings or
      <a href="delete-account">on this site</a>. Access ends at once, and the data is erased within
      30 days. Entries you wrote in someone else's profile stay, without your name. A report keeps
      the entries it was made from until you delete that report.</p>

    <h2>Security</h2>
    <p>Data is encrypted on your phone and on its way to our server. The app's server logs hold no
      health data, email addresses or locations.</p>`,
  );
}
