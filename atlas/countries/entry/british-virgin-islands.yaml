in: VG
source: { name: Government of the Virgin Islands, url: "https://bvi.gov.vg", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Fill in the online arrival form before you fly.
    passports: eu AU BR CA CH GB JP KR NO NZ SG US
