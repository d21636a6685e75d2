in: KN
source: { name: Saint Kitts and Nevis eTA, url: "https://www.knatravelform.kn", asOf: 2026-02 }
rules:
  - entry: eta
    note: Apply on the official site before you travel.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
