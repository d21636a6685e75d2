in: TM
source: { name: State Migration Service of Turkmenistan, url: "https://migration.gov.tm", asOf: 2026-02 }
rules:
  - entry: visa
    note: You need a letter of invitation from a licensed tour company first.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
