name: Montevideo
depth: short
country: UY
region: latin-america
timeZone: America/Montevideo
at: [-34.9065, -56.1980]
categories: [city]
tagline: Mate and drums beside a sea-wide river
expect: >-
  Uruguay's capital is unhurried and a little faded, with art deco blocks, wood-fired grills and 22 km of waterfront where everyone carries a flask.
  It costs more than its neighbours. The old town is deserted at night and on Sundays, and the winter wind is raw.
highlights: [Sunset on the Rambla, Grill smoke in the port market, Candombe drums on a Sunday]
bestMonths: [1, 2, 3, 4, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [28, 27, 25, 22, 18, 15, 15, 17, 18, 21, 24, 26]
  lowC: [19, 19, 17, 14, 11, 8, 7, 8, 10, 12, 15, 17]
  rainDays: [6, 6, 7, 7, 6, 7, 6, 7, 7, 8, 7, 7]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 10, advice: "Frequent buses run along 18 de Julio and take pesos or an STM card. Taxis are metered and app cars are legal." }
areas:
  - { name: Ciudad Vieja, at: [-34.9065, -56.2060], about: "The old port quarter on its peninsula." }
  - { name: Centro, at: [-34.9050, -56.1860], stay: true, about: "The main avenue and the streets sloping off it." }
  - { name: Pocitos, aka: [Punta Carretas], at: [-34.9130, -56.1550], stay: true, about: "Beach flats and parks to the east." }
hubs:
  - { name: Carrasco Airport, is: airport, code: MVD, at: [-34.8370, -56.0160], by: taxi, minutes: 40, how: "Official cabs are dear, and shared vans cost much less." }
  - { name: Buquebus terminal, is: port, at: [-34.9035, -56.2130], by: taxi, minutes: 10, how: "The Buenos Aires ferry docks beside the old town." }
  - { name: Tres Cruces, is: coach, at: [-34.8938, -56.1665], by: bus, minutes: 20, how: "Take any bus marked Ciudad Vieja or Plaza Independencia." }
dishes:
  - { name: a chivito, for: meal, about: "A steak sandwich with ham, cheese, bacon and egg." }
  - { name: tortas fritas, for: snack, about: "Discs of fried dough, traditional when it rains." }
  - { name: medio y medio, for: drink, about: "Half sparkling and half dry white wine." }
sights:
  - { name: The Rambla at Playa Ramírez, is: viewpoint, area: Pocitos, at: [-34.9160, -56.1700], fame: 5, minutes: 70, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The whole town out with its mate", about: "The granite promenade faces west here, beside an old funfair." }
  - { name: Mercado del Puerto, is: market, area: Ciudad Vieja, at: [-34.9057, -56.2117], fame: 5, minutes: 45, tags: [food, architecture], setting: indoor, price: 0, hours: "11:00-16:30",
      why: "Log fires under Liverpool ironwork", about: "Grill counters took over from the produce stalls long ago." }
  - { name: Plaza Independencia, is: square, area: Ciudad Vieja, at: [-34.9065, -56.1998], fame: 5, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Artigas on horseback, over his tomb", about: "The citadel's lone gate leads off it into pedestrian Sarandí." }
  - { name: Teatro Solís, is: landmark, area: Ciudad Vieja, at: [-34.9077, -56.2010], fame: 4, minutes: 50, tags: [architecture, music], setting: indoor, price: 1, hours: "We-Su 15:50-16:50",
      why: "A red and gold horseshoe of 1856", about: "Afternoon tours are cheap, as are seats for a performance." }
  - { name: Andes 1972 Museum, is: museum, area: Ciudad Vieja, at: [-34.9058, -56.2025], fame: 4, minutes: 80, tags: [history], setting: indoor, price: 1, hours: "Mo-Fr 10:00-17:00; Sa 10:00-15:00", kids: dull,
      why: "How sixteen survived the crash", about: "Sunglasses and snowshoes improvised from the aircraft are shown with tact." }
  - { name: Palacio Salvo, is: landmark, area: Centro, at: [-34.9066, -56.1983], fame: 4, minutes: 50, tags: [architecture, views], setting: indoor, price: 2, hours: "Mo-Sa 10:30-16:30",
      why: "Up a 1928 tower like a rocket", about: "It replaced the café where the tango La Cumparsita was first played." }
  - { name: Tristán Narvaja market, is: market, area: Centro, at: [-34.9010, -56.1775], fame: 4, minutes: 100, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Su 09:00-15:00", best: morning,
      why: "Soda siphons, books and cabbages", about: "Stalls spread over dozens of blocks north of the university." }
  - { name: Carnival Museum, is: museum, area: Ciudad Vieja, at: [-34.9050, -56.2118], fame: 3, minutes: 45, tags: [music, local-life], setting: indoor, price: 1, hours: "We-Su 11:00-17:00", kids: great,
      why: "Costumes from a forty-day party", about: "Films introduce satirical murga choirs and Afro-Uruguayan drumming." }
  - { name: Torres García Museum, is: gallery, area: Ciudad Vieja, at: [-34.9066, -56.2015], fame: 3, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00",
      why: "South America drawn upside down", about: "The modernist's grids and wooden toys occupy a narrow building." }
  - { name: Pocitos Beach, is: beach, area: Pocitos, at: [-34.9125, -56.1450], fame: 3, minutes: 80, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Volleyball below a curve of flats", about: "The river runs brown or green depending on the wind." }
  - { name: Parque Rodó, is: park, area: Pocitos, at: [-34.9125, -56.1670], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pedal boats round a toy castle", about: "Parakeets nest noisily in the palms." }
  - { name: Baar Fun Fun, is: nightlife, area: Centro, at: [-34.9082, -56.1995], fame: 3, minutes: 100, tags: [music, nightlife], setting: indoor, price: 2, hours: "Tu-Sa 20:30-01:00", best: evening, book: advised, kids: no,
      why: "Tango singers since 1895", about: "The house drink is a sweet fortified wine called uvita." }
eateries:
  - { name: El Palenque, area: Ciudad Vieja, at: [-34.9056, -56.2113], cuisine: [grill], price: 3, serves: [lunch], hours: "12:00-16:30", why: "Short ribs from a stool by the fire" }
  - { name: Café Brasilero, area: Ciudad Vieja, at: [-34.9055, -56.2045], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], hours: "Mo-Fr 09:00-18:00", why: "Eduardo Galeano's regular table" }
  - { name: Bar Facal, area: Centro, at: [-34.9058, -56.1890], cuisine: [uruguayan], price: 2, serves: [lunch, dinner], hours: "09:00-24:00", why: "Chivitos by the padlock fountain" }
  - { name: La Pulpería, area: Pocitos, at: [-34.9205, -56.1605], cuisine: [grill], price: 2, serves: [dinner], hours: "Tu-Sa 19:30-23:30", why: "A corner parrilla with few seats" }
