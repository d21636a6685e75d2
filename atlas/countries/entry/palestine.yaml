in: PS
source: { name: Population and Immigration Authority of Israel, url: "https://israel-entry.piba.gov.il", asOf: 2026-02 }
rules:
  - entry: eta
    note: Israel controls entry to the West Bank, so its rules apply. Gaza is closed to visitors.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: Israel controls entry to the West Bank, so you need an Israeli visa.
    passports: CN IN
