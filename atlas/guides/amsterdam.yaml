name: Amsterdam
aka: [Ámsterdam, Mokum]
depth: full
country: NL
region: europe
timeZone: Europe/Amsterdam
at: [52.3690, 4.8890]
categories: [city]
tagline: Canals, bicycles and Dutch masters
expect: >-
  Amsterdam is flat and small enough to cross on foot, with 17th-century canals wrapped around a rowdier medieval core.
  The Anne Frank House and the Van Gogh Museum sell out weeks ahead, and hotels are dear all year.
  Rain can come in any month. Red tarmac belongs to cyclists, who will not stop for you, and King's Day on 27 April fills every street.
highlights:
  - Rembrandt and Vermeer at the Rijksmuseum
  - The gables of the canal ring from a boat
  - The rooms where Anne Frank wrote her diary
  - Apple pie in a Jordaan brown café
  - Windmills a short train ride away
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [3, 5]
climate:
  highC: [6, 7, 10, 14, 18, 20, 23, 22, 19, 15, 10, 7]
  lowC: [1, 1, 3, 5, 9, 11, 14, 13, 11, 8, 4, 2]
  rainDays: [12, 10, 10, 8, 9, 9, 10, 11, 11, 12, 13, 13]
transport:
  mode: tram
  kmh: 15
  accessMinutes: 10
  advice: >-
    Walk the canal ring and take trams or metro 52 beyond it. Tap a bank card both in and out on trams, buses, metro and trains,
    one card for each person. The ferries behind Centraal station to Noord are free. Hire a bicycle only if you are confident in traffic.
  links:
    - [Noord, Old Centre, ferry, 25]
    - [Noord, Canal Ring, ferry, 35]
    - [Noord, Jordaan, ferry, 30]
    - [Noord, Oosterdok, ferry, 30]
    - [Noord, Plantage, ferry, 35]
    - [Noord, Museum Quarter, ferry, 40]
    - [Noord, De Pijp, metro, 30]
    - [Noord, Oud-West, ferry, 40]
    - [NDSM, Old Centre, ferry, 35]
    - [NDSM, Canal Ring, ferry, 45]
    - [NDSM, Jordaan, ferry, 40]
    - [NDSM, Oosterdok, ferry, 40]
    - [NDSM, Plantage, ferry, 45]
    - [NDSM, Museum Quarter, ferry, 50]
    - [NDSM, De Pijp, ferry, 40]
    - [NDSM, Oud-West, ferry, 50]
    - [NDSM, Noord, bus, 25]
areas:
  - { name: Old Centre, aka: [Centrum, Dam, Nieuwmarkt], at: [52.3728, 4.8950], stay: true,
      about: "The medieval town south of the station, handy for everything and noisy at night." }
  - { name: Canal Ring, aka: [Grachtengordel], at: [52.3665, 4.8880], stay: true,
      about: "Merchants' houses along the Herengracht, Keizersgracht and Prinsengracht." }
  - { name: Jordaan, aka: [Haarlemmerbuurt], at: [52.3770, 4.8825], stay: true,
      about: "A former workers' district of narrow streets, almshouses and corner pubs." }
  - { name: Museum Quarter, aka: [Museumkwartier, Museumplein, Oud-Zuid], at: [52.3580, 4.8810], stay: true,
      about: "Three big museums round a lawn, in calm streets beside the Vondelpark." }
  - { name: De Pijp, at: [52.3550, 4.8930], stay: true,
      about: "Tight 19th-century blocks with a daily market and a restaurant on most corners." }
  - { name: Plantage, aka: [Jewish Quarter, Jodenbuurt, Oost], at: [52.3665, 4.9090],
      about: "The old Jewish quarter and the leafy avenues around the zoo." }
  - { name: Oosterdok, aka: [Eastern Docks], at: [52.3730, 4.9130],
      about: "The old naval harbour east of Centraal station." }
  - { name: Oud-West, at: [52.3660, 4.8690],
      about: "Residential streets north of the Vondelpark, good for a casual meal." }
  - { name: Noord, aka: [Amsterdam-Noord, Overhoeks], at: [52.3840, 4.9030],
      about: "The north bank of the IJ, a few minutes by free ferry from the station." }
  - { name: NDSM, aka: [NDSM-werf], at: [52.4005, 4.8940],
      about: "A shipyard given over to studios, bars and new flats." }
hubs:
  - { name: Schiphol Airport, aka: [Amsterdam Airport Schiphol], is: airport, code: AMS, at: [52.3094, 4.7625], by: train, minutes: 40,
      how: "Trains from beneath the terminal reach Centraal in under 20 minutes, several times an hour." }
  - { name: Amsterdam Centraal, aka: [Central Station], is: station, at: [52.3789, 4.9003], by: tram, minutes: 15,
      how: "Trams leave from the square in front, and metro 52 runs south to Rokin and De Pijp." }
  - { name: Sloterdijk coach station, is: coach, at: [52.3895, 4.8375], by: train, minutes: 30,
      how: "International coaches stop beside Sloterdijk station, six minutes by train from Centraal." }
dishes:
  - { name: raw herring, for: snack, about: "Lightly salted, cut up with onion and gherkin at a street stall." }
  - { name: bitterballen, for: snack, about: "Crumbed balls of beef ragout with mustard, scalding inside." }
  - { name: rijsttafel, for: meal, about: "A dozen or more small Indonesian dishes around a bowl of rice." }
  - { name: stamppot, for: meal, about: "Potato mashed with kale or sauerkraut under a smoked sausage." }
  - { name: a stroopwafel, for: snack, diets: [vegetarian], about: "A thin waffle split and filled with warm syrup." }
  - { name: pannenkoeken, for: meal, diets: [vegetarian], about: "Plate-sized pancakes with apple or cheese cooked into them." }
  - { name: jenever, for: drink, about: "The malty ancestor of gin, poured so full that you bend to the first sip." }
sights:
  - { name: Rijksmuseum, is: museum, area: Museum Quarter, at: [52.3600, 4.8852], fame: 5, minutes: 180, tags: [art, history], setting: indoor, price: 3, hours: "09:00-17:00", best: morning, book: required,
      why: "The Night Watch and The Milkmaid", about: "Eight centuries of Dutch art and history, from Rembrandt and Vermeer to dolls' houses and ship models.", tip: "Go straight to the Gallery of Honour on the second floor." }
  - { name: Van Gogh Museum, is: gallery, area: Museum Quarter, at: [52.3581, 4.8806], fame: 5, minutes: 120, tags: [art], setting: indoor, price: 3, hours: "09:00-17:00", book: required,
      why: "Two hundred Van Goghs in order", about: "The family's own collection, following him from The Potato Eaters to the last wheatfields.", tip: "Tickets are sold only online and often go two weeks ahead." }
  - { name: Anne Frank House, aka: [Anne Frank Huis, Secret Annex], is: museum, area: Jordaan, at: [52.3752, 4.8840], fame: 5, minutes: 75, tags: [history], setting: indoor, price: 2, hours: "09:00-22:00; Apr 27,May 4,Dec 25,Dec 31 09:00-17:00; Jan 1 12:00-22:00", effort: moderate, book: required,
      why: "The annexe behind the bookcase", about: "The bare rooms where eight people hid for two years, with the original diary on show.", tip: "Tickets are released online each Tuesday for six weeks later. It closes for Yom Kippur." }
  - { name: Canal cruise, aka: [Rondvaart], is: boat, area: Old Centre, at: [52.3763, 4.8975], fame: 5, minutes: 75, tags: [views, architecture, history], setting: mixed, price: 2, hours: "10:00-21:00; Nov-Mar 10:00-18:00; Apr 27 off", kids: great,
      why: "The city from the level of its water", about: "An hour under low bridges, past warehouses, houseboats and the mansions of the Golden Bend.", tip: "Small open boats reach narrower canals than the glass-roofed ones." }
  - { name: Jordaan streets, aka: [Jordaan], is: quarter, area: Jordaan, at: [52.3762, 4.8815], fame: 4, minutes: 80, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Small canals and hidden courtyards", about: "The Bloemgracht, the Egelantiersgracht and the lanes between, built for artisans in the 1600s." }
  - { name: Nine Streets, aka: [De Negen Straatjes, Negen Straatjes], is: quarter, area: Canal Ring, at: [52.3702, 4.8850], fame: 4, minutes: 70, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "Small shops between the big canals", about: "Three rows of cross streets selling vintage clothes, cheese and books, with a bridge at each end." }
  - { name: Vondelpark, is: park, area: Museum Quarter, at: [52.3595, 4.8730], fame: 4, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The city's shared back garden", about: "Ponds, lawns and playgrounds, with a rose garden and an open-air theatre in summer." }
  - { name: Dam Square, aka: [De Dam], is: square, area: Old Centre, at: [52.3730, 4.8930], fame: 4, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the Amstel was first dammed", about: "The main square, with the palace on one side and the national war memorial on the other." }
  - { name: Albert Cuyp Market, aka: [Albert Cuypmarkt], is: market, area: De Pijp, at: [52.3558, 4.8945], fame: 4, minutes: 60, tags: [food, shopping, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 09:30-17:00; Jan 1,Apr 27,Dec 25,Dec 26 off", best: morning, kids: great,
      why: "Herring and hot stroopwafels", about: "Some 260 stalls of food, fabric and flowers down one long street." }
  - { name: Royal Palace, aka: [Koninklijk Paleis, Royal Palace of Amsterdam], is: palace, area: Old Centre, at: [52.3731, 4.8916], fame: 3, minutes: 70, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Apr 27 off", book: advised,
      why: "A marble hall with the world underfoot", about: "The town hall of 1655, turned into a palace by Louis Bonaparte, who left his furniture behind.", tip: "It shuts for weeks at a time for royal events, so check the calendar." }
  - { name: Red Light District, aka: [De Wallen], is: nightlife, area: Old Centre, at: [52.3735, 4.8990], fame: 4, minutes: 50, tags: [nightlife, history], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: no,
      why: "The oldest canals, lit in neon", about: "A medieval quarter where window brothels, bars and family homes share the same streets.", tip: "Never photograph the workers. Drinking or smoking cannabis in the street is fined." }
  - { name: Rembrandt House, aka: [Museum Rembrandthuis, Rembrandt House Museum], is: museum, area: Plantage, at: [52.3694, 4.9012], fame: 4, minutes: 75, tags: [art, history], setting: indoor, price: 2, hours: "10:00-18:00; Apr 27,Dec 25 off", effort: moderate,
      why: "The studio that he lost to his debts", about: "The painter's home, refurnished from his bankruptcy inventory, with demonstrations of etching and paint-making." }
  - { name: Begijnhof, is: landmark, area: Old Centre, at: [52.3693, 4.8901], fame: 4, minutes: 25, tags: [history, religion], setting: outdoor, price: 0, hours: "10:00-17:00; Apr 27 off",
      why: "A silent courtyard off the Spui", about: "Houses of a medieval lay sisterhood around a green, still let only to women." }
  - { name: NEMO Science Museum, aka: [NEMO], is: museum, area: Oosterdok, at: [52.3739, 4.9123], fame: 4, minutes: 150, tags: [science, views], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:30; May-Aug 10:00-17:30; Apr 27 off", kids: great, book: advised,
      why: "Five floors of things to pull and test", about: "Experiments with bubbles, light and chain reactions inside a copper-green hull with a roof terrace." }
  - { name: Stedelijk Museum, aka: [Stedelijk Museum Amsterdam], is: gallery, area: Museum Quarter, at: [52.3579, 4.8798], fame: 3, minutes: 110, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "Mondrian, Malevich and Dutch design", about: "The city's modern art collection, entered through a wing that locals call the bathtub." }
  - { name: Our Lord in the Attic, aka: [Ons' Lieve Heer op Solder], is: museum, area: Old Centre, at: [52.3751, 4.8994], fame: 3, minutes: 65, tags: [history, religion], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Su 13:00-17:00; Apr 27 off", effort: moderate,
      why: "A pink church hidden in a roof", about: "A merchant's house of the 1660s with a galleried chapel on top, built when public Mass was banned." }
  - { name: Oude Kerk, aka: [Old Church], is: church, area: Old Centre, at: [52.3743, 4.8981], fame: 3, minutes: 45, tags: [history, art, architecture], setting: indoor, price: 2, hours: "Mo-Sa 10:00-18:00; Su 13:00-17:30; Apr 27,Dec 25 off",
      why: "The oldest building in town", about: "A timber-vaulted church paved with graves, Rembrandt's wife's among them, and used for art installations." }
  - { name: A'DAM Lookout, aka: [A'DAM Toren, A'DAM Tower], is: viewpoint, area: Noord, at: [52.3839, 4.9022], fame: 3, minutes: 60, tags: [views, adventure], setting: mixed, price: 2, hours: "10:00-22:00", best: sunset, kids: great,
      why: "A swing off the edge of a tower", about: "The roof of Shell's former offices, looking across the IJ to the whole fan of canals." }
  - { name: National Maritime Museum, aka: [Het Scheepvaartmuseum], is: museum, area: Oosterdok, at: [52.3714, 4.9148], fame: 3, minutes: 120, tags: [history, science], setting: mixed, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Apr 27,Dec 25 off", kids: great,
      why: "Climb aboard an East Indiaman", about: "Charts, models and the royal barge in the navy's old storehouse, with a replica ship outside." }
  - { name: ARTIS Zoo, aka: [Artis, Natura Artis Magistra], is: zoo, area: Plantage, at: [52.3670, 4.9128], fame: 3, minutes: 180, tags: [animals, nature], setting: mixed, price: 3, hours: "09:00-17:00; Mar-Oct 09:00-18:00", kids: great,
      why: "Elephants in a garden of 1838", about: "A compact city zoo with old trees, a butterfly house and a planetarium." }
  - { name: Heineken Experience, is: activity, area: De Pijp, at: [52.3578, 4.8918], fame: 3, minutes: 100, tags: [food, history], setting: indoor, price: 3, hours: "10:30-19:30; Apr 27 off", kids: no, book: advised,
      why: "Copper kettles and a beer at the end", about: "A loud, heavily branded tour of the former brewery, for adults only." }
  - { name: Dutch Resistance Museum, aka: [Verzetsmuseum], is: museum, area: Plantage, at: [52.3678, 4.9128], fame: 3, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "Mo-Fr 10:00-17:00; Sa,Su 11:00-17:00; Jan 1,Apr 27,Dec 25 off",
      why: "Adapt, collaborate or resist", about: "The German occupation told through personal choices, with a separate wing for children of nine and over." }
  - { name: Portuguese Synagogue, aka: [Portugese Synagoge, Esnoga], is: synagogue, area: Plantage, at: [52.3676, 4.9049], fame: 3, minutes: 45, tags: [religion, history, architecture], setting: indoor, price: 2, hours: "Su-Th 11:00-16:00; Fr 11:00-14:00; Apr 27 off",
      why: "Still lit by candles, as in 1675", about: "A huge brick hall with sand on its floor, built by Sephardic merchants.", tip: "It closes on Jewish holidays." }
  - { name: Jewish Museum, aka: [Joods Museum, Joods Historisch Museum], is: museum, area: Plantage, at: [52.3671, 4.9038], fame: 3, minutes: 80, tags: [history, religion], setting: indoor, price: 2, hours: "11:00-17:00; Apr 27 off",
      why: "Four centuries of Jewish Amsterdam", about: "Ritual objects, portraits and a children's house in four joined Ashkenazi synagogues." }
  - { name: National Holocaust Museum, aka: [Nationaal Holocaustmuseum], is: museum, area: Plantage, at: [52.3667, 4.9112], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00; Apr 27 off", kids: dull,
      why: "What happened to the Dutch Jews", about: "A former teachers' college through which hundreds of children were smuggled to safety, opposite the theatre used for deportations." }
  - { name: Hortus Botanicus, aka: [De Hortus], is: garden, area: Plantage, at: [52.3670, 4.9079], fame: 3, minutes: 70, tags: [nature, science], setting: mixed, price: 2, hours: "10:00-17:00; Jan 1,Dec 25 off",
      why: "Glasshouses and a very old cycad", about: "A physic garden founded in 1638 and stocked by East India Company ships." }
  - { name: Bloemenmarkt, aka: [Flower Market], is: market, area: Canal Ring, at: [52.3668, 4.8913], fame: 3, minutes: 20, tags: [shopping], setting: mixed, price: 0, hours: "Mo-Sa 09:00-17:30; Su 11:30-17:30; Jan 1,Dec 25 off",
      why: "Bulb stalls on moored barges", about: "A floating row on the Singel that now sells more souvenirs than flowers." }
  - { name: Skinny Bridge, aka: [Magere Brug], is: viewpoint, area: Canal Ring, at: [52.3636, 4.9024], fame: 3, minutes: 20, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A white drawbridge strung with bulbs", about: "A wooden crossing of the Amstel, just below the river locks and the Carré theatre." }
  - { name: Reguliersgracht by night, aka: [Reguliersgracht, Seven Bridges], is: quarter, area: Canal Ring, at: [52.3647, 4.8958], fame: 3, minutes: 40, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Lit arches, one behind another", about: "A quiet cross canal whose humped bridges line up from its corner with the Herengracht." }
  - { name: Moco Museum, is: gallery, area: Museum Quarter, at: [52.3587, 4.8819], fame: 3, minutes: 65, tags: [art], setting: indoor, price: 2, hours: "09:00-19:00", book: advised,
      why: "Banksy and pop art in a villa", about: "A small private gallery of street art and mirrored rooms that goes down well with teenagers." }
  - { name: Eye Filmmuseum, aka: [EYE Film Institute Netherlands], is: museum, area: Noord, at: [52.3843, 4.9008], fame: 3, minutes: 70, tags: [art, architecture], setting: indoor, price: 2, hours: "10:00-19:00; Apr 27 off",
      why: "Cinema history beside the IJ", about: "An angular white building with old cameras, exhibitions on directors and a stepped café." }
  - { name: Noordermarkt, is: market, area: Jordaan, at: [52.3796, 4.8864], fame: 3, minutes: 50, tags: [food, shopping, local-life], setting: outdoor, price: 0, hours: "Mo 09:00-13:00; Sa 09:00-16:00; Jan 1,Apr 27,Dec 25,Dec 26 off", best: morning,
      why: "Farm cheese and second-hand finds", about: "Organic growers ring the church on Saturdays, and dealers in clothes and bric-a-brac on Mondays." }
  - { name: Concertgebouw, aka: [Royal Concertgebouw], is: show, area: Museum Quarter, at: [52.3563, 4.8791], fame: 3, minutes: 135, tags: [music], setting: indoor, price: 3, hours: "20:00-22:30", best: evening, kids: dull, book: required,
      why: "A hall that orchestras travel to play", about: "The concert house of 1888, known for warm acoustics and a long Mahler tradition.", tip: "There is music on most nights, but check the programme for your date." }
  - { name: STRAAT Museum, is: gallery, area: NDSM, at: [52.4020, 4.8938], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00; Mo 12:00-17:00; Jan 1,Apr 27,Dec 25 off", kids: great,
      why: "House-sized street art in a shed", about: "More than 150 works painted on the spot in a former welding hall.", tip: "The hall is unheated, so keep your coat on in winter." }
  - { name: Museum Van Loon, is: museum, area: Canal Ring, at: [52.3634, 4.8934], fame: 3, minutes: 55, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-17:00; Jan 1,Apr 27,Dec 25 off", kids: dull,
      why: "Behind the door of a canal mansion", about: "A patrician family's house, complete with kitchen, formal garden and coach house." }
  - { name: Leidseplein, is: nightlife, area: Canal Ring, at: [52.3641, 4.8829], fame: 3, minutes: 80, tags: [nightlife, music], setting: mixed, price: 2, hours: "17:00-02:00", best: evening, kids: no,
      why: "Terraces, jazz cellars and gig venues", about: "The busiest square after dark, with Paradiso and the Melkweg round the corner." }
  - { name: Brouwersgracht, is: quarter, area: Jordaan, at: [52.3803, 4.8882], fame: 3, minutes: 40, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Shuttered warehouses and houseboats", about: "The brewers' canal closes the top of the ring, one block from the shops of Haarlemmerstraat." }
  - { name: H'ART Museum, aka: [Hermitage Amsterdam], is: gallery, area: Plantage, at: [52.3653, 4.9025], fame: 2, minutes: 90, tags: [art], setting: indoor, price: 3, hours: "10:00-17:00; Apr 27,Dec 25 off", kids: dull,
      why: "Big loan shows on the Amstel", about: "A 17th-century home for elderly women that borrows from museums in Paris, London and Washington.", tip: "It has no collection of its own, so see what is on first." }
  - { name: Foam, aka: [Foam Fotografiemuseum Amsterdam], is: gallery, area: Canal Ring, at: [52.3640, 4.8937], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00; Th,Fr 10:00-21:00; Apr 27 off", kids: dull,
      why: "Photography on the Keizersgracht", about: "Several shows at once, pairing known names with new graduates." }
  - { name: Wereldmuseum Amsterdam, aka: [Tropenmuseum], is: museum, area: Plantage, at: [52.3627, 4.9223], fame: 2, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Apr 27,Dec 25 off",
      why: "A frank look at the Dutch empire", about: "The former colonial institute, with objects from Indonesia and Suriname around a galleried hall." }
  - { name: NDSM Wharf, aka: [NDSM], is: quarter, area: NDSM, at: [52.4003, 4.8950], fame: 2, minutes: 55, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Slipways covered in graffiti", about: "Cranes, containers and artists' workshops at the end of a quarter-hour ferry ride." }
  - { name: Brouwerij 't IJ, aka: [De Gooyer windmill], is: nightlife, area: Plantage, at: [52.3667, 4.9264], fame: 3, minutes: 65, tags: [food, local-life], setting: mixed, price: 1, hours: "14:00-20:00", best: afternoon, kids: no,
      why: "Local beer at the foot of a windmill", about: "A brewery in an old public bathhouse, with long tables under the sails of De Gooyer." }
  - { name: Wynand Fockink, is: nightlife, area: Old Centre, at: [52.3723, 4.8953], fame: 2, minutes: 40, tags: [food, history], setting: indoor, price: 1, hours: "14:00-21:00", kids: no,
      why: "Jenever in a tasting room of 1679", about: "A standing-only bar in an alley behind the Dam, with the distillery next door." }
  - { name: Westerkerk, is: church, area: Jordaan, at: [52.3745, 4.8837], fame: 2, minutes: 20, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Fr 11:00-15:00; Jan 1,Apr 27,Dec 25,Dec 26 off",
      why: "The bells that Anne Frank could hear", about: "A plain, light Protestant church of 1631 where Rembrandt lies in an unmarked grave." }
  - { name: Nieuwe Kerk, aka: [New Church], is: church, area: Old Centre, at: [52.3738, 4.8918], fame: 2, minutes: 55, tags: [art, history], setting: indoor, price: 2, hours: "10:00-17:00; Jan 1,Apr 27,Dec 25 off", book: advised,
      why: "Where Dutch monarchs take the oath", about: "A Gothic church on the Dam that now holds exhibitions, World Press Photo among them.", tip: "It is closed between exhibitions." }
  - { name: Waterlooplein flea market, aka: [Waterlooplein], is: market, area: Plantage, at: [52.3683, 4.9020], fame: 2, minutes: 35, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 09:30-17:00; Jan 1,Apr 27,Dec 25,Dec 26 off", best: morning,
      why: "Old coats, records and bicycle locks", about: "The descendant of the Jewish street market, behind the city hall." }
  - { name: Houseboat Museum, aka: [Woonbootmuseum], is: museum, area: Jordaan, at: [52.3702, 4.8826], fame: 2, minutes: 25, tags: [local-life, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00; Jan 1,Apr 27,Dec 25,Dec 26 off", kids: great,
      why: "See how people live afloat", about: "A cargo barge of 1914 with its box beds and sitting room left in place." }
  - { name: Museum of the Canals, aka: [Grachtenmuseum, Het Grachtenhuis], is: museum, area: Canal Ring, at: [52.3679, 4.8862], fame: 2, minutes: 55, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Apr 27,Dec 25 off",
      why: "How to build a city on a bog", about: "Models and projections explain the planning and piling of the canal ring." }
  - { name: Willet-Holthuysen House, aka: [Huis Willet-Holthuysen, Museum Willet-Holthuysen], is: museum, area: Canal Ring, at: [52.3656, 4.8990], fame: 2, minutes: 50, tags: [history, art], setting: indoor, price: 2, hours: "10:00-17:00; Apr 27,Dec 25 off", kids: dull,
      why: "A collector couple's ballroom", about: "A double-fronted house on the Herengracht, left to the city with its contents in 1895." }
  - { name: Micropia, aka: [ARTIS-Micropia], is: museum, area: Plantage, at: [52.3668, 4.9124], fame: 2, minutes: 75, tags: [science, animals], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "A zoo seen through microscopes", about: "Living algae, moulds and water bears, tended by technicians behind glass." }
  - { name: Westerpark, aka: [Westergas, Westergasfabriek], is: park, area: Jordaan, at: [52.3863, 4.8760], fame: 2, minutes: 65, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A gasworks turned park", about: "Brick factory buildings hold cafés and a cinema beside lawns and a paddling pond." }
  - { name: Museum Het Schip, aka: [Het Schip], is: museum, area: Jordaan, at: [52.3903, 4.8735], fame: 2, minutes: 80, tags: [architecture, history], setting: mixed, price: 2, hours: "Tu-Su 11:00-17:00; Jan 1,Apr 27,Dec 25 off", kids: dull,
      why: "Workers' flats as brick sculpture", about: "Michel de Klerk's housing block of 1921, the high point of the Amsterdam School.", tip: "Join the included tour to see the post office and a furnished flat." }
  - { name: Tuschinski Theatre, aka: [Koninklijk Theater Tuschinski, Pathé Tuschinski], is: show, area: Canal Ring, at: [52.3665, 4.8946], fame: 2, minutes: 135, tags: [architecture, art], setting: indoor, price: 2, hours: "18:00-23:45", best: evening, book: advised,
      why: "A film in an art deco picture palace", about: "A cinema of 1921 with peacock murals and private boxes, showing most films in their own language.", tip: "Choose whatever is playing in Zaal 1." }
  - { name: Bimhuis, is: show, area: Oosterdok, at: [52.3783, 4.9130], fame: 2, minutes: 120, tags: [music, nightlife], setting: indoor, price: 3, hours: "Th-Sa 20:15-22:30; Jul-Aug off; Dec 24-Jan 1 off", best: evening, kids: dull, book: advised,
      why: "Jazz with the skyline behind the band", about: "A black box for improvised music that juts from the Muziekgebouw." }
  - { name: This is Holland, is: ride, area: Noord, at: [52.3846, 4.9030], fame: 2, minutes: 60, tags: [adventure, views], setting: indoor, price: 3, hours: "11:00-17:00; Apr 27 off", kids: great,
      why: "A simulated flight over the dykes", about: "Moving seats hang before a domed screen, with wind and mist.", tip: "Riders must be at least four years old and 102 cm tall." }
  - { name: Nieuwmarkt and Zeedijk, aka: [Nieuwmarkt, Chinatown], is: square, area: Old Centre, at: [52.3726, 4.9003], fame: 2, minutes: 35, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "A turreted gate beside Chinatown", about: "Café terraces surround the old weigh house, where Rembrandt's Anatomy Lesson once hung." }
  - { name: Western Islands, aka: [Westelijke Eilanden, Prinseneiland], is: quarter, area: Jordaan, at: [52.3857, 4.8870], fame: 2, minutes: 45, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Drawbridges with nobody on them", about: "Three man-made islands of tar and herring warehouses, now homes and studios." }
  - { name: OBA Central Library, aka: [OBA Oosterdok, Openbare Bibliotheek Amsterdam], is: landmark, area: Oosterdok, at: [52.3759, 4.9082], fame: 1, minutes: 40, tags: [architecture, views], setting: indoor, price: 0, hours: "10:00-20:00; Jan 1,Apr 27,Dec 25 off", kids: great,
      why: "A free view and a children's floor", about: "A large public library whose upper windows face the old town." }
  - { name: Amsterdam City Archives, aka: [Stadsarchief Amsterdam, De Bazel], is: museum, area: Canal Ring, at: [52.3645, 4.8923], fame: 1, minutes: 40, tags: [history, architecture], setting: indoor, price: 0, hours: "Tu-Fr 10:00-17:00; Sa,Su 12:00-17:00; Jan 1,Apr 27,Dec 25,Dec 26 off", kids: dull,
      why: "Old documents in a painted bank vault", about: "Charters, maps and police reports, shown in the basement of a trading company's 1920s offices." }
  - { name: Allard Pierson, aka: [Allard Pierson Museum], is: museum, area: Old Centre, at: [52.3687, 4.8931], fame: 1, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Apr 27,Dec 25 off",
      why: "Mummies, Greek vases and atlases", about: "The university's antiquities and rare books, in the former national bank on the Rokin." }
  - { name: Amsterdam Tulip Museum, is: museum, area: Jordaan, at: [52.3763, 4.8842], fame: 1, minutes: 30, tags: [history, nature], setting: indoor, price: 1, hours: "10:00-18:00; Apr 27,Dec 25 off",
      why: "From Ottoman gardens to tulip mania", about: "A few small rooms behind a shop that sells bulbs only in the right season." }
  - { name: Oosterpark, is: park, area: Plantage, at: [52.3603, 4.9203], fame: 1, minutes: 40, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Herons and barbecues in the east", about: "A landscaped park of 1891 that holds the national slavery monument." }
  - { name: Ten Kate Market and De Hallen, aka: [Ten Katemarkt, De Hallen], is: market, area: Oud-West, at: [52.3668, 4.8668], fame: 2, minutes: 45, tags: [food, shopping, local-life], setting: mixed, price: 0, hours: "Mo-Sa 09:30-17:00; Jan 1,Apr 27,Dec 25,Dec 26 off", best: morning,
      why: "A neighbourhood market by a tram depot", about: "Fruit, olives and snacks outside the old sheds, which now house makers' shops and a library." }
eateries:
  - { name: Winkel 43, area: Jordaan, at: [52.3791, 4.8863], cuisine: [cafe, dutch], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-22:00", kids: great,
      why: "Deep apple pie, warm, with cream" }
  - { name: Moeders, area: Jordaan, at: [52.3720, 4.8752], cuisine: [dutch], price: 2, serves: [dinner], hours: "17:00-22:30", book: advised, kids: great,
      why: "Stamppot under photographs of mothers" }
  - { name: The Pancake Bakery, area: Jordaan, at: [52.3776, 4.8862], cuisine: [dutch, pancakes], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-21:00", kids: great,
      why: "Pancakes in a canal warehouse" }
  - { name: Café de Reiger, area: Jordaan, at: [52.3754, 4.8822], cuisine: [dutch, french], price: 3, serves: [dinner], hours: "Tu-Sa 17:30-22:30",
      why: "Ribs and mussels in a brown café" }
  - { name: Café Luxembourg, area: Old Centre, at: [52.3687, 4.8885], cuisine: [brasserie, dutch], price: 2, serves: [lunch, dinner, drinks], hours: "10:00-22:30",
      why: "Shrimp croquettes on the Spui" }
  - { name: Café de Jaren, area: Old Centre, at: [52.3680, 4.8954], cuisine: [cafe, european], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "10:00-22:00",
      why: "A tall, bright room over the Amstel" }
  - { name: Kantjil & de Tijger, area: Old Centre, at: [52.3696, 4.8888], cuisine: [indonesian], price: 2, serves: [dinner], diets: [vegetarian, vegan], hours: "17:00-22:00",
      why: "An easy first rijsttafel" }
  - { name: Sampurna, area: Canal Ring, at: [52.3670, 4.8903], cuisine: [indonesian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-21:30",
      why: "Satay and rendang by the flower stalls" }
  - { name: Vleminckx, aka: [Vleminckx de Sausmeester], area: Old Centre, at: [52.3679, 4.8910], cuisine: [street-food], price: 1, serves: [snack], diets: [vegetarian], hours: "12:00-19:00", kids: great,
      why: "Chips from a hatch, with 20-odd sauces" }
  - { name: Van Dobben, aka: [Eetsalon Van Dobben], area: Canal Ring, at: [52.3662, 4.8955], cuisine: [dutch, sandwiches], price: 1, serves: [lunch, snack], hours: "11:00-18:00",
      why: "A croquette roll at a tiled counter" }
  - { name: Nam Kee, area: Old Centre, at: [52.3736, 4.9003], cuisine: [chinese], price: 2, serves: [lunch, dinner], hours: "12:30-22:00",
      why: "Steamed oysters on the Zeedijk" }
  - { name: D'Vijff Vlieghen, aka: [The Five Flies], area: Old Centre, at: [52.3695, 4.8884], cuisine: [dutch, fine-dining], price: 4, serves: [dinner], hours: "We-Su 18:00-22:00", book: advised, kids: dull,
      why: "Dinner across five 17th-century houses" }
  - { name: The Pantry, area: Canal Ring, at: [52.3638, 4.8848], cuisine: [dutch], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", book: advised,
      why: "Pea soup and hutspot in a tiled room" }
  - { name: Foodhallen, area: Oud-West, at: [52.3670, 4.8682], cuisine: [food-hall], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian, vegan], hours: "12:00-23:00", kids: great,
      why: "Twenty kitchens in a tram shed" }
  - { name: Café Loetje, area: Museum Quarter, at: [52.3545, 4.8838], cuisine: [dutch, steak], price: 3, serves: [lunch, dinner], hours: "11:30-22:00",
      why: "Steak in gravy with white bread" }
  - { name: De Waaghals, area: De Pijp, at: [52.3573, 4.8888], cuisine: [vegetarian], price: 2, serves: [dinner], diets: [vegetarian, vegan], hours: "Tu-Su 17:30-21:30",
      why: "Meat-free cooking since the 1980s" }
  - { name: De Plantage, area: Plantage, at: [52.3666, 4.9127], cuisine: [mediterranean], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00",
      why: "A conservatory beside the zoo's aviary" }
  - { name: De Kas, area: Plantage, at: [52.3521, 4.9305], cuisine: [dutch, fine-dining], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-15:30,18:00-22:30", book: required, kids: dull,
      why: "Eat in the greenhouse that grew it" }
  - { name: Pllek, area: NDSM, at: [52.3991, 4.8930], cuisine: [european], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian, vegan], hours: "10:00-22:00", kids: great,
      why: "Shipping containers on a city beach" }
dayTrips:
  - name: Zaanse Schans
    at: [52.4736, 4.8175]
    by: train
    minutes: 50
    how: "Take a stopping train from Centraal to Zaandijk Zaanse Schans, then walk 15 minutes across the river."
    about: "Working windmills and green timber houses, gathered on the bank of the Zaan. Coach parties arrive from ten."
    sights:
      - { name: Zaanse Schans windmills, aka: [Zaanse Schans, De Kat], is: landmark, at: [52.4748, 4.8178], fame: 4, minutes: 135, tags: [history, architecture, views], setting: mixed, price: 2, hours: "10:00-16:30; Jan 1,Dec 25 off", best: morning, kids: great, daylight: true,
          why: "Mills that still saw, press and grind", about: "A dyke path links mills for timber, oil and pigment with workshops for clogs and cheese.", tip: "Fewer mills open on winter weekdays." }
      - { name: Zaans Museum, is: museum, at: [52.4729, 4.8222], fame: 2, minutes: 70, tags: [history, food], setting: indoor, price: 2, hours: "10:00-17:00; Jan 1,Dec 25 off", kids: great,
          why: "A biscuit factory with the belts running", about: "The story of an early industrial district, with Verkade's old machines and a Monet." }
    eateries:
      - { name: De Kraai, at: [52.4733, 4.8195], cuisine: [dutch, pancakes], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "10:00-16:30", kids: great,
          why: "Pancakes in an old grain store" }
  - name: Haarlem
    at: [52.3813, 4.6360]
    by: train
    minutes: 40
    how: "Trains leave Centraal every ten minutes or so, and the main square is a ten-minute walk from the station."
    about: "A smaller, calmer canal town of almshouses and painters."
    sights:
      - { name: St Bavo Church, aka: [Grote Kerk, "Grote Kerk, Haarlem"], is: church, at: [52.3810, 4.6373], fame: 4, minutes: 50, tags: [architecture, music, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Jan 1,Apr 27,Dec 25,Dec 26 off",
          why: "The organ that Mozart played at ten", about: "A Gothic church with a cedar vault, towering over the market square." }
      - { name: Frans Hals Museum, is: gallery, at: [52.3766, 4.6336], fame: 4, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00; Jan 1,Apr 27,Dec 25 off",
          why: "Militia banquets in quick brushstrokes", about: "Hals's group portraits hang in a former home for old men." }
      - { name: Teylers Museum, is: museum, at: [52.3803, 4.6403], fame: 3, minutes: 80, tags: [science, history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Dec 25 off",
          why: "Fossils and brass in daylit cases", about: "The country's oldest museum, whose Oval Room has hardly changed since 1784." }
      - { name: De Adriaan windmill, aka: [Molen De Adriaan, De Adriaan], is: landmark, at: [52.3838, 4.6427], fame: 3, minutes: 50, tags: [history, views], setting: mixed, price: 1, hours: "Sa,Su 12:00-16:30; Mar-Oct We-Mo 13:00-16:30", effort: moderate, kids: great,
          why: "Up the ladders of a riverside mill", about: "Volunteers show the works and lead you out onto the stage above the Spaarne." }
    eateries:
      - { name: Jopenkerk, at: [52.3812, 4.6297], cuisine: [pub, dutch], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-22:00",
          why: "A brewery inside a church" }
  - name: The Hague
    aka: [Den Haag]
    at: [52.0800, 4.3130]
    by: train
    minutes: 75
    around: tram
    how: "Intercity trains take about 50 minutes, and trams run on from the centre to the museums and the sea."
    about: "The seat of government and of the world's courts, with a beach at the end of the tram line."
    sights:
      - { name: Mauritshuis, is: gallery, at: [52.0804, 4.3143], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00; Mo 13:00-18:00; Jan 1,Dec 25 off", book: advised,
          why: "Girl with a Pearl Earring", about: "A small palace of Dutch painting that also holds The Goldfinch and the View of Delft." }
      - { name: Panorama Mesdag, is: gallery, at: [52.0850, 4.3032], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Apr 27,Dec 25 off",
          why: "Stand on a dune in 1881", about: "A circular painting of Scheveningen, 120 metres round, with real sand in the foreground." }
      - { name: Madurodam, is: theme-park, at: [52.0994, 4.2975], fame: 3, minutes: 120, tags: [architecture, science], setting: outdoor, price: 3, hours: "11:00-17:00; Apr-Oct 10:00-18:00", kids: great,
          why: "The Netherlands at 1 to 25", about: "A model country where children work the locks and load the ships." }
  - name: Keukenhof
    aka: [Lisse]
    at: [52.2690, 4.5480]
    by: bus
    minutes: 75
    how: "Book a combined ticket for the shuttle bus from RAI, beside Europaplein on metro 52, or from Schiphol."
    about: "The bulb growers' show garden among the tulip fields, open for only eight weeks each spring."
    sights:
      - { name: Keukenhof gardens, aka: [Keukenhof], is: garden, at: [52.2690, 4.5480], fame: 5, minutes: 210, tags: [nature], setting: outdoor, price: 2, hours: "Mar 21-May 9 08:00-19:00", best: morning, kids: great, book: required,
          why: "Seven million bulbs in flower", about: "Tulips, hyacinths and daffodils fill a wooded park, usually at their peak in the second half of April." }
