in: ME
source: { name: Government of Montenegro, url: "https://www.gov.me", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Your host must register you within 24 hours.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: CN IN ZA
