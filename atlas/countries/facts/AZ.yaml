language: azerbaijani
english: Some English is spoken in Baku. Russian and Turkish help elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in most of Baku.
  cash: Carry manat outside the capital.
tipping:
  restaurants: Leave 5 to 10% unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter two or three manat.
emergency: { police: "102", ambulance: "103", fire: "101", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private clinics in Baku are adequate, and care elsewhere is basic. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is an aptek.
customs:
  greeting: Say salam. Let a woman offer her hand first.
  dining: Tea with jam begins and ends a visit.
  dress: Baku dresses smartly, and shorts are rare in villages.
  shopHours: Shops open daily from about 10 am until late.
  alcohol: The drinking age is 18. Alcohol is widely sold.
  manners:
    - Do not criticise the president or argue about Armenia.
    - Old carpets need an export certificate.
safety:
  overview: Street crime is low, but landmines remain in Karabakh and near Armenia.
  night: Central Baku is well lit and safe late.
  tips:
    - Register with the migration service if you stay over 15 days.
    - Plan to arrive by air, since land borders have been closed to travellers.
advisory:
  score: 2
  reason: The main concerns are the threat of terrorism and tension at the borders.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/azerbaijan", asOf: 2026-08 }
transport:
  taxis: Use Bolt, since street taxis overcharge.
  driving: Traffic keeps to the right. Speed cameras are everywhere, and the alcohol limit is close to zero.
