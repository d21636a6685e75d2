in: TJ
source: { name: Tajikistan e-Visa portal, url: "https://www.evisa.tj", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Register with the police for a stay of over ten days. The Pamirs need a separate GBAO permit.
    passports: AT AU BE BG BR CA CH CY CZ DE DK EE ES FI FR GR HR HU IT JP KR LT LU LV MT NL NO NZ PL PT RO SE SG SI SK US
  - entry: e-visa
    days: 60
    note: Add the GBAO permit when you apply if you will visit the Pamirs.
    passports: CN GB IN ZA
