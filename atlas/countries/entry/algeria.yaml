in: DZ
source: { name: Ministry of Foreign Affairs of Algeria, url: "https://www.mfa.gov.dz", asOf: 2026-02 }
rules:
  - entry: visa
    note: Apply at an embassy well ahead, with an invitation or a confirmed booking. Approved tours of the south can arrange one on arrival.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
