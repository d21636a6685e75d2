in: GI
source: { name: Government of Gibraltar, url: "https://www.gibraltar.gov.gi", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Border arrangements with Spain are changing, so check whether Schengen limits apply.
    passports: eu AU CA CH GB JP KR NO NZ SG US
