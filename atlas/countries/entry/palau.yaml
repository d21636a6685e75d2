in: PW
source: { name: Government of Palau, url: "https://www.palaugov.pw", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Fill in the online arrival form before you fly.
    passports: AU BR CA CH CN GB IN JP KR MX NO NZ SG ZA
  - entry: visa-free
    days: 90
    passports: AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IT LT LU LV MT NL PL PT RO SE SI SK
  - entry: visa-free
    days: 365
    passports: US
