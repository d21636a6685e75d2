language: french
english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: The euro is the currency, and US dollars are accepted.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Round a taxi fare up.
  hotels: Give a porter a few euros.
emergency: { police: "17", ambulance: "15", fire: "18", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Water comes from cisterns or desalination, and most people drink bottled.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: The hospital is small. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in Gustavia and St-Jean.
customs:
  greeting: Say bonjour on entering.
  dining: Book well ahead in winter.
  dress: Dress is smart beachwear.
  shopHours: Shops close for a long lunch and on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Leave famous visitors in peace.
safety:
  overview: Crime is very low.
  night: The island is safe at night.
  tips:
    - Currents are strong at Toiny and Grand Fond.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/saint-barthelemy", asOf: 2026-08 }
transport:
  taxis: Taxis are few and very costly.
  driving: Traffic keeps to the right. Roads are steep and narrow.
