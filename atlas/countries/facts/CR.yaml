language: spanish
english: English is widely spoken in tourist areas.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Small US dollar notes are accepted, but colones are better for buses and cafés.
  taxes: Restaurant bills include 13% tax and 10% service.
tipping:
  restaurants: Service of 10% is on the bill, and more is optional.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe in most of the country, but ask in remote and coastal places.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals in San José are very good.
  pharmacies: A pharmacy is a farmacia, and pharmacists treat minor illness.
customs:
  greeting: Pura vida serves as hello, thanks and goodbye.
  dining: A soda is a cheap family restaurant.
  dress: Dress is casual. Bring rain gear and closed shoes.
  shopHours: Shops open daily, and some national parks sell tickets only online.
  alcohol: The drinking age is 18.
  smoking: Smoking is banned in bars, parks and most public places.
  manners:
    - Feeding wildlife and taking shells are illegal.
safety:
  overview: Theft from cars and beaches is common, and rip currents kill every year.
  night: Avoid beaches and downtown San José after dark.
  tips:
    - Leave nothing in a parked car.
    - Ask before swimming, since few beaches have lifeguards and crocodiles live at river mouths.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/costa-rica", asOf: 2026-08 }
transport:
  taxis: Official taxis are red with a meter, and Uber works around San José.
  driving: Traffic keeps to the right. Hire firms add compulsory insurance. Do not ford rivers.
