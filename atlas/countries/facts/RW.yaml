english: English is common in Kigali. Everyone speaks Kinyarwanda, and some French.
weekend: [6, 7]
money:
  cards: Cards work in Kigali's hotels and restaurants.
  cash: Carry francs elsewhere, or use mobile money.
tipping:
  restaurants: Leave 5 to 10% in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about 1,000 francs. Gorilla guides and porters expect US$10 or more.
emergency: { police: "112", ambulance: "912", fire: "111" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Kigali has adequate hospitals. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are well stocked in Kigali.
customs:
  greeting: Shake hands and say muraho.
  dining: Lunch is often a buffet, and eating in the street is frowned on.
  dress: People dress neatly. Avoid camouflage.
  shopHours: Everything stops for community work on the morning of each month's last Saturday.
  alcohol: The drinking age is 18.
  manners:
    - Never ask whether someone is Hutu or Tutsi.
    - Plastic bags are confiscated on arrival.
safety:
  overview: Crime is low, but the borders with DR Congo and Burundi are unstable.
  night: Kigali is safe to walk in the evening.
  tips:
    - Check the advice before going to Rubavu or Rusizi.
    - Do not photograph soldiers, police, airports or government buildings.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/rwanda", asOf: 2026-08 }
transport:
  taxis: Use the Yego or Move apps. Motorbike taxis must give you a helmet.
  driving: Traffic keeps to the right. Speed cameras are everywhere.
