in: BO
source: { name: Ministry of Foreign Affairs of Bolivia, url: "https://cancilleria.gob.bo", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: You may be stamped in for 30 days, which you can extend.
    passports: AT AU BE BR CA CH CZ DE DK EE ES FI FR GB GR HR HU IE IT JP KR LT LU LV MX NL NO NZ PL PT SE SI SK US ZA
  - entry: on-arrival
    days: 30
    note: Bring US dollars, a hotel booking and a ticket out.
    passports: CN IN
