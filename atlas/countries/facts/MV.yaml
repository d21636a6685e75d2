english: English is widely spoken.
weekend: [5, 6]
money:
  cards: Resorts and most guesthouses take cards.
  cash: Clean US dollar notes are accepted widely, and rufiyaa help on local islands.
  taxes: Service, tax and a nightly green tax add well over a quarter to listed prices.
tipping:
  restaurants: A 10% service charge is added by law.
  taxis: Taxi drivers expect no tip, but boat crews welcome a few dollars.
  hotels: Give a room attendant about US$5 a day.
emergency: { police: "911", ambulance: "911", fire: "911", note: "The police also answer on 119. At a resort, ring reception first." }
health:
  isTapWaterSafe: false
  water: Drink bottled water or the resort's own purified water.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: The main hospitals are in Malé. Insure for diving and transfer by air.
  pharmacies: Inhabited islands have a small pharmacy, and resorts keep only basics.
  medicines: Carry a prescription for sedatives and strong painkillers.
customs:
  greeting: Say assalaam alaikum.
  dining: Local cafés close by day in Ramadan, while resorts serve as usual.
  dress: On local islands, cover shoulders and thighs except on a marked bikini beach.
  shopHours: Shops close briefly for prayers and on Friday mornings.
  alcohol: Alcohol is served only at resorts and on licensed boats. You may not bring any in.
  smoking: Vapes are banned, and so is tobacco for anyone born in 2007 or later.
  manners:
    - Do not touch coral or take shells.
    - Same-sex relations are illegal.
safety:
  overview: Resorts are very safe, and drowning is the main danger.
  night: Islands are quiet at night. Take ordinary care in Malé.
  tips:
    - Ask about currents before snorkelling.
    - Seaplanes fly only by day, so check your arrival time.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/maldives", asOf: 2026-08 }
transport:
  taxis: Malé has fixed-fare taxis. Book speedboats through your hotel.
  driving: Traffic keeps to the left. Most islands have no cars.
