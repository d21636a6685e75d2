in: KE
source: { name: Kenya eTA, url: "https://www.etakenya.go.ke", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Apply at least three days ahead.
    passports: AT AU BE BG BR CA CH CN CZ DE DK EE ES FI FR GB GR HR HU IE IN IT JP KR LT LU LV MT MX NL NO NZ PL PT RO SE SI SK US
  - entry: visa-free
    passports: CY SG ZA
