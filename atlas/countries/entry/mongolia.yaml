in: MN
source: { name: Mongolia eVisa, url: "https://evisa.mn", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: For most passports this waiver is renewed yearly, so check that it covers your dates.
    passports: eu AU CA CH GB JP KR NO NZ SG
  - entry: visa-free
    days: 90
    passports: BR US
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN MX ZA
