export const about = {
  title: 'About Daycoat',
  summary: 'Privacy and licences',
  version: 'Version {{version}}',
  tagline: 'Sunscreen, logged in one tap.',
  privacy: {
    title: 'Privacy',
    local: {
      title: 'Your history stays with you',
      message: 'There is no account, no advertising, no analytics and no Daycoat server.',
    },
    location: {
      title: 'Location is only for UV',
      message:
        "An approximate location goes to Apple Weather when UV is fetched. Daycoat doesn't store where you are.",
    },
    sync: {
      title: 'Sync is your own iCloud',
      message: 'If you turn it on, applications and products go to your private iCloud storage.',
    },
  },
  disclaimer:
    "Daycoat keeps a log and reminds you. It can't tell how much sun your skin can take, and it isn't medical advice. Follow your product's label.",
  license: 'Licence',
  licenses: 'Licences',
  licensesSummary: 'Fonts, city data and open-source software',
} as const;
