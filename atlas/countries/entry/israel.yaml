in: IL
source: { name: Population and Immigration Authority of Israel, url: "https://israel-entry.piba.gov.il", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Apply for the ETA-IL at least three days ahead.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: Depending on where you live, you may be able to apply online.
    passports: CN IN
