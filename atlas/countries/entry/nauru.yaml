in: NR
source: { name: Government of Nauru, url: "https://www.nauru.gov.nr", asOf: 2026-02 }
rules:
  - entry: visa
    note: Apply by email to Nauru Immigration well ahead.
    passports: AT AU BE BG BR CA CH CN CY CZ DE DK EE FI FR GB GR HR HU IE IN IT JP KR LT LU LV MT MX NL NO NZ PL PT RO SE SG SI SK US ZA
