language: portuguese
english: English is widely spoken in the cities and the Algarve, and goes down better than Spanish.
weekend: [6, 7]
money:
  cards: Visa and Mastercard work in most places, but some small restaurants take only Portuguese cards or cash.
  cash: Keep €20 to €40 in small notes. Use cash machines marked Multibanco, since the others in tourist streets charge heavily.
  taxes: Prices include VAT, and visitors who live outside the EU can reclaim it on larger purchases. Many towns add a few euros a night to hotel bills.
tipping:
  restaurants: Tipping is optional. Round up in a café, and leave 5 to 10% in cash after a good dinner.
  taxis: Round a taxi fare up to the next euro.
  hotels: A euro a bag is plenty for a porter.
emergency: { police: "112", ambulance: "112", fire: "112", note: "For medical advice that can wait, ring SNS 24 on 808 24 24 24." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Restaurants bring bottled unless you ask for água da torneira.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State hospitals accept a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is a farmácia, marked by a green cross, and a closed one posts the address of the one on night duty.
customs:
  greeting: Say bom dia or boa tarde on entering a shop. Strangers shake hands, and friends kiss on both cheeks.
  dining: The bread, olives and cheese that arrive unasked are charged for if you eat them, and it is fine to send them back.
  dress: Dress is casual. Cover your shoulders in churches, and keep swimwear for the beach.
  shopHours: Small shops often close for lunch and on Sundays, while shopping centres open late every day. Many museums shut on Mondays.
  alcohol: The drinking age is 18.
  smoking: Smoking is banned in nearly all indoor places, and common on terraces.
  manners:
    - Look for a ticket machine before queueing at a pharmacy, bakery or post office.
    - Pregnant women, frail older people and anyone carrying a small child go to the front of a queue by law.
safety:
  overview: Portugal is a safe country, and the main risk to visitors is pickpockets on crowded trams and at viewpoints.
  night: City centres are busy and feel safe until late. Take a taxi rather than empty lanes and stairways in the small hours.
  tips:
    - Walk past anyone who offers you drugs in the street.
    - Atlantic beaches have strong currents, so swim between the flags and stay back from cliff edges.
    - Leave nothing in view in a parked car.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/portugal", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and cheap, and Uber and Bolt work in the cities.
  driving: Traffic keeps to the right. Some motorway tolls are electronic only, so ask for a toll tag with a hire car.
  trains: CP runs the trains. Long-distance ones need a seat reservation and are cheaper booked ahead.
  bags: Main stations have luggage lockers.
