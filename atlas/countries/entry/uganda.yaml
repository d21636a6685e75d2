in: UG
source: { name: Uganda e-Immigration, url: "https://visas.immigration.go.ug", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 90
    note: Apply online first. The East Africa Tourist Visa also covers Kenya and Rwanda.
    passports: AT AU BE BG BR CA CH CN CZ DE DK EE ES FI FR GB GR HR HU IN IT JP KR LT LU LV MX NL NO NZ PL PT RO SE SI SK US
  - entry: visa-free
    passports: CY IE MT SG
