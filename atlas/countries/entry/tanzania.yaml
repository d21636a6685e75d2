in: TZ
source: { name: Tanzania Immigration, url: "https://visa.immigration.go.tz", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 90
    note: You can also apply online before you travel. Zanzibar also requires its own state travel insurance.
    passports: AT AU BE BG BR CA CH CN CZ DE DK EE ES FI FR GB GR HR HU IE IN IT JP KR LT LU LV MX NL NO NZ PL PT SE SI SK US
  - entry: visa-free
    days: 90
    note: Zanzibar requires its own state travel insurance.
    passports: CY MT SG ZA
