language: japanese
english: Stations and sights have signs in English, but few people speak it with ease, so a translation app helps.
weekend: [6, 7]
money:
  cards: Cards work in hotels, chains and most city shops, and a Suica or other transport card pays for trains and small things.
  cash: Carry about ¥10,000, since temples, markets and small restaurants often take only cash. The machines in 7-Eleven and post offices accept foreign cards.
  taxes: Prices include a consumption tax of up to 10%. Shops marked tax-free let visitors have it back on larger purchases, so bring your passport.
tipping:
  restaurants: There is no tipping in Japan. Good service is part of the price, and money left on the table will be brought back to you.
  taxis: Do not tip taxi drivers, who give exact change.
  hotels: Hotel staff do not expect a tip.
emergency: { police: "110", ambulance: "119", fire: "119", note: "The Japan Visitor Hotline, 050-3816-2787, answers in English at any hour." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink, and restaurants serve water or tea free.
  vaccines: No vaccinations are required. Have your routine ones up to date, and ask a clinic about Japanese encephalitis before a long summer stay in the countryside.
  care: Care is excellent, but clinics may want payment on the spot and few work in English, so take travel insurance.
  pharmacies: Drugstores such as Matsumoto Kiyoshi sell everyday remedies, but a pharmacy cannot fill a foreign prescription.
  medicines: Japan bans some medicines that are common elsewhere, including Adderall and stronger pseudoephedrine cold cures, and others need permission in advance. Check yours with a Japanese embassy.
customs:
  greeting: A slight bow takes the place of a handshake. Sumimasen does for excuse me, sorry and calling a waiter.
  dining: Slurping noodles is fine, but never stand chopsticks upright in rice. You usually pay at the till by the door.
  dress: Dress is neat and fairly modest, though temples have no strict code. Shoes come off in homes, temple halls and some restaurants, and many baths refuse tattoos.
  shopHours: Shops open every day from about ten, and convenience stores never close. Many museums shut on Mondays, and much closes over New Year.
  alcohol: The drinking age is 20. Fill your companions' glasses rather than your own.
  smoking: Many cities ban smoking in the street outside marked areas.
  manners:
    - Keep quiet on trains, and take no phone calls there.
    - Stop to eat a snack rather than walking with it, and carry your rubbish, since bins are rare.
    - Wash thoroughly before getting into a shared bath.
safety:
  overview: Japan is among the safest countries, and theft is rare. The real risks are earthquakes, typhoons from summer to October, and summer heat.
  night: Walking at night is safe almost everywhere. In nightlife districts, never follow a tout into a bar, where padded bills and spiked drinks are a known scam.
  tips:
    - In an earthquake, get under something solid and hold on, and near the sea go to high ground afterwards.
    - Carry your passport at all times, as the law requires.
    - Groping happens on packed trains, and many lines have women-only carriages at rush hour.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/japan", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and honest, and their rear doors open by themselves. The GO and Uber apps both call one, and it helps to show the address in Japanese.
  driving: Traffic keeps to the left. You need an International Driving Permit of the 1949 kind or, for a few countries' licences, an official translation.
  trains: Trains are fast and punctual, and a Suica or other transport card works on most local lines. The Japan Rail Pass pays only if you make several long journeys.
  bags: Nearly every station has coin lockers, and hotels can send a suitcase on to your next one overnight. Very large cases need a reserved space on some bullet trains.
