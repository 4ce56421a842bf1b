export type Credit = { name: string; author: string; license: string; url: string };

export const CREDIT_SECTIONS: readonly { title: string; credits: readonly Credit[] }[] = [
  {
    title: 'Language data',
    credits: [
      {
        name: 'Dakshina',
        author: 'Roark et al., Google Research',
        license: 'CC BY-SA 4.0',
        url: 'https://github.com/google-research-datasets/dakshina',
      },
      {
        name: 'Urdu Wikipedia',
        author: 'Wikipedia contributors',
        license: 'CC BY-SA 4.0',
        url: 'https://ur.wikipedia.org',
      },
      {
        name: 'Roman Urdu comment sets',
        author: 'Sharf; Mehmood, Essam and Malik',
        license: 'CC BY 4.0',
        url: 'https://archive.ics.uci.edu',
      },
      {
        name: 'Common Voice',
        author: 'Mozilla',
        license: 'CC0',
        url: 'https://github.com/common-voice/common-voice',
      },
      {
        name: 'MASSIVE',
        author: 'FitzGerald et al., Amazon',
        license: 'CC BY 4.0',
        url: 'https://github.com/alexa/massive',
      },
      {
        name: 'Tatoeba',
        author: 'Tatoeba contributors',
        license: 'CC BY 2.0 FR',
        url: 'https://tatoeba.org',
      },
      {
        name: 'Makhzan',
        author: 'Zeerak Ahmed',
        license: 'MIT',
        url: 'https://github.com/zeerakahmed/makhzan',
      },
      {
        name: 'Leipzig Corpora Collection',
        author: 'Leipzig University, counted by wmkeyboard-data',
        license: 'CC BY',
        url: 'https://github.com/wasi-master/wmkeyboard-data',
      },
      {
        name: 'Urdu words',
        author: 'Urduhack',
        license: 'MIT',
        url: 'https://github.com/urduhack/urdu-words',
      },
      {
        name: 'CMU Pronouncing Dictionary',
        author: 'Carnegie Mellon University',
        license: 'BSD',
        url: 'https://github.com/cmusphinx/cmudict',
      },
      {
        name: 'SCOWL',
        author: 'Kevin Atkinson',
        license: 'SCOWL licence',
        url: 'http://wordlist.aspell.net',
      },
      {
        name: 'FrequencyWords',
        author: 'Hermit Dave',
        license: 'CC BY-SA 4.0',
        url: 'https://github.com/hermitdave/FrequencyWords',
      },
      { name: 'Emojibase', author: 'Miles Johnson', license: 'MIT', url: 'https://emojibase.dev' },
      {
        name: 'CLDR emoji annotations',
        author: 'Unicode, Inc.',
        license: 'Unicode licence',
        url: 'https://cldr.unicode.org',
      },
    ],
  },
  {
    title: 'Fonts and icons',
    credits: [
      {
        name: 'Noto Nastaliq Urdu',
        author: 'The Noto Project Authors',
        license: 'OFL 1.1',
        url: 'https://github.com/notofonts/nastaliq',
      },
      {
        name: 'Noto Naskh Arabic',
        author: 'The Noto Project Authors',
        license: 'OFL 1.1',
        url: 'https://github.com/notofonts/arabic',
      },
      { name: 'Ionicons', author: 'Ionic', license: 'MIT', url: 'https://ionic.io/ionicons' },
    ],
  },
];
