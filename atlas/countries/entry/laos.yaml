in: LA
source: { name: Lao eVisa, url: "https://laoevisa.gov.la", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 30
    note: Bring US dollars and a photo, or apply online. Not every land crossing issues visas.
    passports: AT AU BE BG BR CA CN CY CZ DE DK EE ES FI FR GB GR HR HU IE IN IT LT LV MT MX NL NO NZ PL PT RO SE SI SK US ZA
  - entry: visa-free
    days: 30
    passports: KR SG
  - entry: visa-free
    days: 15
    passports: CH JP LU
