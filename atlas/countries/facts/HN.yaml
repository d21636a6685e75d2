language: spanish
english: English is common on the Bay Islands and rare on the mainland.
weekend: [6, 7]
money:
  cards: Cards work in cities and resorts.
  cash: Carry lempiras. US dollars are accepted on Roatán.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, and malaria in the east. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals in the two big cities are adequate. Take insurance that covers a medical flight out.
  pharmacies: Every town has a farmacia.
customs:
  greeting: Say buenos días on entering.
  dining: Baleadas are the cheap meal at any hour.
  dress: Shorts are for the coast.
  shopHours: Small shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Ask before photographing people.
safety:
  overview: Roatán, Utila and Copán are calmer than the cities, where violent crime is high.
  night: Do not walk or travel between towns after dark.
  tips:
    - Never resist a robber.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/honduras", asOf: 2026-08 }
transport:
  taxis: Use a radio taxi, and avoid city buses.
  driving: Traffic keeps to the right. Keep doors locked.
