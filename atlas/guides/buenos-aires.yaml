name: Buenos Aires
aka: [BA, Capital Federal, CABA]
depth: full
country: AR
region: latin-america
timeZone: America/Argentina/Buenos_Aires
at: [-34.5930, -58.3920]
categories: [city]
tagline: Old cafés, steak and tango till dawn
expect: >-
  Buenos Aires is a flat, leafy grid of Parisian façades and Italian habits, where the pleasure lies in neighbourhoods more than monuments.
  Dinner starts at nine and dancing after midnight. January is hot and half shut; the jacarandas flower in November.
  Prices swing with the peso, so check them close to your trip, and keep your phone out of sight near the kerb.
highlights: [The marble streets of Recoleta Cemetery, Sunday in San Telmo, A night at a milonga, Steak and malbec at a parrilla, A launch through the Tigre delta]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [4, 6]
climate:
  highC: [30, 29, 27, 23, 19, 16, 15, 18, 20, 23, 26, 29]
  lowC: [20, 19, 18, 14, 11, 8, 7, 9, 11, 13, 16, 18]
  rainDays: [7, 7, 7, 7, 6, 5, 6, 6, 6, 9, 8, 8]
closingDays: Jan 1,May 1,Dec 25 off
transport:
  mode: taxi
  kmh: 19
  accessMinutes: 6
  advice: >-
    Black-and-yellow taxis, Uber and Cabify are plentiful. The Subte is quick along the spokes into the centre and takes bank cards; a SUBE card also covers all buses and trains.
    Go to La Boca by taxi, in daylight, and keep to the visited streets.
areas:
  - { name: Recoleta, at: [-34.5885, -58.3930], stay: true, about: "Mansions, museums and old-fashioned hotels." }
  - { name: Palermo Soho, aka: [Palermo Viejo], at: [-34.5880, -58.4290], stay: true, about: "Low cobbled blocks of restaurants and bars." }
  - { name: Palermo parks, at: [-34.5760, -58.4130], about: "Lakes, embassies and wide avenues." }
  - { name: Centro, aka: [Microcentro, Monserrat], at: [-34.6065, -58.3790], about: "Government, banks and theatres, quiet at weekends." }
  - { name: Retiro, at: [-34.5940, -58.3780], about: "Palaces round a shady square above the stations." }
  - { name: San Telmo, at: [-34.6200, -58.3720], stay: true, about: "The worn old quarter of antique dealers." }
  - { name: La Boca, at: [-34.6370, -58.3620], about: "The Genoese dockers' district." }
  - { name: Puerto Madero, at: [-34.6100, -58.3620], about: "Brick warehouses and glass towers along the docks." }
  - { name: Almagro, aka: [Abasto], at: [-34.6060, -58.4200], about: "Everyday streets with a long tango history." }
  - { name: Chacarita, at: [-34.5880, -58.4520], about: "Vermouth bars beside the great cemetery." }
  - { name: Belgrano, aka: [Núñez], at: [-34.5530, -58.4540], about: "Prosperous northern suburbs near the river." }
  - { name: Mataderos, at: [-34.6620, -58.5010], about: "The former stockyard district in the far west." }
hubs:
  - { name: Ezeiza Airport, aka: [Ministro Pistarini International Airport], is: airport, code: EZE, at: [-34.8130, -58.5400], by: taxi, minutes: 55, how: "Pay for a car at an official desk in arrivals, or take the Tienda León coach." }
  - { name: Aeroparque, aka: [Aeroparque Jorge Newbery], is: airport, code: AEP, at: [-34.5580, -58.4170], by: taxi, minutes: 20, how: "Domestic and regional flights land beside Palermo, a short taxi ride away." }
  - { name: Retiro bus terminal, is: coach, at: [-34.5870, -58.3735], by: taxi, minutes: 12, how: "Take a taxi from inside the terminal and watch your bags." }
  - { name: Buquebus terminal, is: port, at: [-34.5970, -58.3680], by: taxi, minutes: 15, how: "Ferries from Uruguay dock at the north end of Puerto Madero." }
dishes:
  - { name: bife de chorizo, for: meal, about: "A thick sirloin from the wood grill; ask for it jugoso if you like it pink." }
  - { name: fugazzeta, for: meal, about: "Deep pizza stuffed with mozzarella and buried in onion." }
  - { name: a milanesa, for: meal, about: "Breaded beef, often under ham, tomato and cheese." }
  - { name: choripán, for: snack, about: "A split sausage in bread with chimichurri." }
  - { name: empanadas, for: snack, about: "Baked pasties whose crimping tells you the filling." }
  - { name: alfajores, for: snack, about: "Soft biscuits sandwiched with dulce de leche." }
  - { name: malbec, for: drink, about: "Mendoza's plummy red, cheap even in restaurants." }
sights:
  - { name: Recoleta Cemetery, aka: [Cementerio de la Recoleta], is: landmark, area: Recoleta, at: [-34.5878, -58.3925], fame: 5, minutes: 85, tags: [history, architecture], setting: outdoor, price: 2, hours: "09:00-17:00",
      why: "Evita's tomb in a town of marble", about: "Nearly 5,000 family vaults line narrow streets; hers is marked Duarte." }
  - { name: Teatro Colón, is: landmark, area: Centro, at: [-34.6011, -58.3831], fame: 5, minutes: 65, tags: [architecture, music], setting: indoor, price: 2, hours: "10:00-17:00", book: advised,
      why: "Seven gilded tiers, perfect acoustics", about: "Guided tours of the 1908 opera house run all day, a few of them in English." }
  - { name: Plaza de Mayo, aka: [Casa Rosada], is: square, area: Centro, at: [-34.6083, -58.3722], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The pink palace and the Mothers' circle", about: "White headscarves on the paving mark where relatives of the disappeared walk each Thursday." }
  - { name: Caminito, is: quarter, area: La Boca, at: [-34.6393, -58.3627], fame: 5, minutes: 60, tags: [art, local-life], setting: outdoor, price: 0, hours: "10:00-17:30", everyDay: true,
      why: "Tin tenements in ship's-paint colours", about: "A short, very touristy lane of easels and posing dancers." }
  - { name: San Telmo Sunday fair, aka: [Feria de San Telmo], is: market, area: San Telmo, at: [-34.6190, -58.3716], fame: 4, minutes: 120, tags: [shopping, local-life, music], setting: outdoor, price: 0, hours: "Su 10:00-17:00",
      why: "Soda siphons and street orchestras", about: "Stalls run the length of Calle Defensa, with the real antiques in the square." }
  - { name: El Ateneo Grand Splendid, is: shop, area: Recoleta, at: [-34.5960, -58.3943], fame: 4, minutes: 35, tags: [architecture, shopping], setting: indoor, price: 0, hours: "Mo-Sa 09:00-21:00; Su 12:00-21:00",
      why: "A bookshop in a frescoed theatre", about: "People read in the boxes and take coffee on the stage." }
  - { name: MALBA, aka: [Museo de Arte Latinoamericano de Buenos Aires], is: gallery, area: Palermo parks, at: [-34.5772, -58.4035], fame: 4, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "We-Mo 12:00-20:00",
      why: "Kahlo, Berni and Tarsila do Amaral", about: "A compact survey of twentieth-century Latin American art." }
  - { name: San Telmo Market, aka: [Mercado de San Telmo], is: market, area: San Telmo, at: [-34.6193, -58.3727], fame: 4, minutes: 50, tags: [food, shopping], setting: indoor, price: 0, hours: "10:00-20:00", best: morning,
      why: "Empanadas and junk under an iron roof", about: "A few greengrocers survive in the hall of 1897." }
  - { name: Palermo Soho streets, aka: [Plaza Serrano], is: quarter, area: Palermo Soho, at: [-34.5887, -58.4302], fame: 4, minutes: 90, tags: [shopping, art, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Leather, murals and pavement tables", about: "The best blocks and painted passages lie between Plaza Serrano and Plaza Armenia." }
  - { name: El Rosedal, aka: [Bosques de Palermo, Parque Tres de Febrero], is: garden, area: Palermo parks, at: [-34.5708, -58.4172], fame: 4, minutes: 65, tags: [nature], setting: outdoor, price: 0, hours: "Tu-Su 08:00-18:00", kids: great,
      why: "Thousands of roses on a boating lake", about: "A white trellis bridge leads into the heart of Palermo's woods." }
  - { name: Puente de la Mujer, is: landmark, area: Puerto Madero, at: [-34.6080, -58.3652], fame: 4, minutes: 45, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Calatrava's tango step over the dock", about: "The white swing bridge is the centrepiece of a long quayside walk." }
  - { name: National Museum of Fine Arts, aka: [Museo Nacional de Bellas Artes], is: gallery, area: Recoleta, at: [-34.5840, -58.3930], fame: 4, minutes: 95, tags: [art], setting: indoor, price: 0, hours: "Tu-Fr 11:00-19:30; Sa,Su 10:00-19:30",
      why: "Goya, Rodin and the Argentine masters", about: "Cattle fortunes furnished this former pumping station." }
  - { name: Tango show at El Viejo Almacén, is: show, area: San Telmo, at: [-34.6170, -58.3703], fame: 4, minutes: 100, tags: [music, nightlife], setting: indoor, price: 4, hours: "21:40-23:40", best: evening, book: required,
      why: "Stage tango at close quarters", about: "The singer Edmundo Rivero opened this small corner house in 1969." }
  - { name: Obelisco, aka: [Obelisk of Buenos Aires], is: landmark, area: Centro, at: [-34.6037, -58.3816], fame: 4, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The spike in a very wide avenue", about: "Crossing 9 de Julio to reach it usually takes two changes of the lights." }
  - { name: Palacio Barolo, is: viewpoint, area: Centro, at: [-34.6096, -58.3858], fame: 4, minutes: 95, tags: [architecture, views], setting: indoor, price: 3, hours: "We-Mo 11:45-13:35,15:45-17:35", book: required, effort: moderate,
      why: "Dante's Comedy as an office block", about: "Tours rise from hell in the lobby to a lighthouse, the last floors by a tight stair." }
  - { name: La Bombonera, aka: [Museo de la Pasión Boquense], is: stadium, area: La Boca, at: [-34.6356, -58.3648], fame: 4, minutes: 70, tags: [sport], setting: mixed, price: 2, hours: "10:00-17:30", kids: great,
      why: "Boca Juniors' steep blue-and-gold box", about: "The club museum includes a look at the stands, except on match days." }
  - { name: Metropolitan Cathedral, aka: [Catedral Metropolitana], is: church, area: Centro, at: [-34.6075, -58.3733], fame: 3, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-18:30", everyDay: true,
      why: "Pope Francis's church, San Martín's tomb", about: "Grenadiers stand guard behind a front like a Greek temple." }
  - { name: Japanese Garden, aka: [Jardín Japonés], is: garden, area: Palermo parks, at: [-34.5752, -58.4092], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 2, hours: "10:00-18:45", kids: great, everyDay: true,
      why: "Red bridges and very fat koi", about: "The Japanese community laid it out for a royal visit in 1967." }
  - { name: Floralis Genérica, is: landmark, area: Recoleta, at: [-34.5817, -58.3940], fame: 3, minutes: 20, tags: [art], setting: outdoor, price: 0, hours: "08:00-19:00",
      why: "A steel flower 23 metres tall", about: "Eduardo Catalano's sculpture stands in a pool beside the law faculty." }
  - { name: Plaza Dorrego, is: square, area: San Telmo, at: [-34.6205, -58.3718], fame: 3, minutes: 40, tags: [local-life, music], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Couples dancing for the café tables", about: "San Telmo's small square is ringed by antique shops in old patio houses." }
  - { name: El Zanjón de Granados, is: museum, area: San Telmo, at: [-34.6167, -58.3718], fame: 3, minutes: 60, tags: [history, architecture], setting: indoor, price: 2, hours: "11:00-17:00", book: advised,
      why: "Brick tunnels found under a mansion", about: "Guides follow a buried stream through three centuries of foundations." }
  - { name: Evita Museum, aka: [Museo Evita], is: museum, area: Palermo parks, at: [-34.5807, -58.4147], fame: 3, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 11:00-19:00",
      why: "Her gowns, speeches and afterlife", about: "An admiring account in a house that her foundation ran as a women's shelter." }
  - { name: Avenida de Mayo, is: quarter, area: Centro, at: [-34.6090, -58.3800], fame: 3, minutes: 45, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Domes and cafés from palace to Congress", about: "The city's first boulevard has the air of Madrid in 1900." }
  - { name: Plaza del Congreso, is: square, area: Centro, at: [-34.6097, -58.3903], fame: 3, minutes: 25, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A green dome and a cast of The Thinker", about: "Marches end in front of the parliament, often on Wednesdays." }
  - { name: Cabildo, is: museum, area: Centro, at: [-34.6089, -58.3737], fame: 3, minutes: 35, tags: [history], setting: indoor, price: 0, hours: "We-Su 10:30-18:00",
      why: "Where the 1810 revolution began", about: "The colonial town hall lost six of its arches to new avenues." }
  - { name: Museo del Bicentenario, aka: [Museo Casa Rosada], is: museum, area: Centro, at: [-34.6087, -58.3695], fame: 2, minutes: 50, tags: [history, art], setting: indoor, price: 0, hours: "We-Su 11:00-18:00",
      why: "Presidents' things and a Siqueiros room", about: "The vaults of the old customs house lie behind the Casa Rosada." }
  - { name: Palacio Libertad, aka: [Centro Cultural Kirchner], is: gallery, area: Centro, at: [-34.6036, -58.3695], fame: 3, minutes: 60, tags: [art, architecture, music], setting: indoor, price: 0, hours: "We-Su 14:00-20:00; Jan off",
      why: "A concert hall afloat in a post office", about: "Nine floors of free exhibitions surround the auditorium known as the whale." }
  - { name: Costanera Sur Ecological Reserve, is: nature, area: Puerto Madero, at: [-34.6165, -58.3565], fame: 3, minutes: 100, tags: [nature, animals], setting: outdoor, price: 0, hours: "Tu-Su 09:00-18:00", kids: great,
      why: "Pampas grass and the brown river", about: "Marsh birds have colonised a landfill beside the towers; it shuts in rain." }
  - { name: Frigate Sarmiento, aka: [ARA Presidente Sarmiento], is: museum, area: Puerto Madero, at: [-34.6090, -58.3657], fame: 3, minutes: 40, tags: [history], setting: mixed, price: 1, hours: "Th-Su 13:00-19:00", kids: great,
      why: "A sail training ship of 1897", about: "Climb down to the engine room and the cadets' hammocks." }
  - { name: ESMA Memory Site, aka: [Museo Sitio de Memoria ESMA], is: museum, area: Belgrano, at: [-34.5385, -58.4635], fame: 3, minutes: 110, tags: [history], setting: indoor, price: 0, hours: "Th-Su 11:00-17:00", kids: no,
      why: "The dictatorship's secret prison", about: "Survivors' testimony is projected in the bare rooms where some 5,000 people were held.", tip: "Budget cuts have changed its opening days, so confirm before you go." }
  - { name: Parque de la Memoria, is: park, area: Belgrano, at: [-34.5445, -58.4375], fame: 2, minutes: 55, tags: [history, art], setting: outdoor, price: 0, hours: "10:00-18:00",
      why: "Names of the disappeared, by the river", about: "A zigzag wall runs down to the water into which many were thrown." }
  - { name: Museum of Decorative Arts, aka: [Museo Nacional de Arte Decorativo], is: palace, area: Palermo parks, at: [-34.5826, -58.4010], fame: 3, minutes: 55, tags: [art, architecture], setting: indoor, price: 0, hours: "We-Su 13:00-19:00",
      why: "How the beef barons lived", about: "The Errázuriz family's French mansion has a Tudor hall and an El Greco." }
  - { name: Plaza San Martín, is: park, area: Retiro, at: [-34.5950, -58.3765], fame: 3, minutes: 35, tags: [history, architecture, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Giant trees below the Kavanagh tower", about: "The Malvinas memorial faces a clock tower given by British residents." }
  - { name: Galerías Pacífico, is: shop, area: Retiro, at: [-34.5993, -58.3747], fame: 3, minutes: 35, tags: [shopping, art], setting: indoor, price: 0, hours: "10:00-21:00",
      why: "A shopping arcade with a muralled dome", about: "Five leading painters decorated it in 1946, just off Calle Florida." }
  - { name: Avenida Corrientes at night, is: quarter, area: Centro, at: [-34.6040, -58.3870], fame: 3, minutes: 55, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Theatres, pizza and midnight bookshops", about: "Half the roadway is given over to strollers each evening." }
  - { name: La Viruta milonga, is: nightlife, area: Palermo Soho, at: [-34.5920, -58.4305], fame: 3, minutes: 120, tags: [music, nightlife, local-life], setting: indoor, price: 1, hours: "We,Fr-Su 20:00-03:00", best: evening, kids: no,
      why: "A first tango lesson, then the floor", about: "Beginners are welcome in the basement of the Armenian cultural centre." }
  - { name: La Catedral del Tango, is: nightlife, area: Almagro, at: [-34.6048, -58.4205], fame: 2, minutes: 110, tags: [music, nightlife], setting: indoor, price: 1, hours: "Tu-Sa 19:30-01:00", best: evening, kids: no,
      why: "Tango in trainers in an old granary", about: "A dim, junk-filled hall where nobody minds your mistakes." }
  - { name: La Bomba de Tiempo, aka: [Ciudad Cultural Konex], is: show, area: Almagro, at: [-34.6063, -58.4105], fame: 3, minutes: 110, tags: [music, nightlife], setting: outdoor, price: 2, hours: "Mo 19:45-22:00", best: evening, book: advised, kids: no,
      why: "Monday's improvised drum party", about: "A conductor steers the percussionists by hand signals in a factory yard." }
  - { name: Florería Atlántico, is: nightlife, area: Retiro, at: [-34.5915, -58.3800], fame: 2, minutes: 70, tags: [nightlife], setting: indoor, price: 2, hours: "19:00-01:30", best: evening, kids: no,
      why: "Cocktails beneath a flower shop", about: "The way in is through the cold-room door." }
  - { name: Basílica del Pilar, is: church, area: Recoleta, at: [-34.5868, -58.3918], fame: 3, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 10:30-18:00; Su 14:30-18:00",
      why: "A whitewashed survivor from 1732", about: "The friars' church has an altar front of Andean silver." }
  - { name: Centro Cultural Recoleta, is: gallery, area: Recoleta, at: [-34.5862, -58.3922], fame: 2, minutes: 45, tags: [art, local-life], setting: indoor, price: 0, hours: "Tu-Su 13:30-21:00",
      why: "Young art in old cloisters", about: "Exhibitions, a drawing room and dancers practising in the patios." }
  - { name: Recoleta craft fair, aka: [Feria de Plaza Francia], is: market, area: Recoleta, at: [-34.5858, -58.3908], fame: 3, minutes: 50, tags: [shopping], setting: outdoor, price: 0, hours: "Sa,Su 11:00-19:00",
      why: "Mate gourds and silver at weekends", about: "Makers' stalls wind down the lawn outside the cemetery." }
  - { name: Avenida Alvear, is: quarter, area: Recoleta, at: [-34.5893, -58.3865], fame: 2, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Seven blocks borrowed from Paris", about: "Private palaces of the boom years now serve as embassies and hotels." }
  - { name: Botanical Garden, aka: [Jardín Botánico Carlos Thays], is: garden, area: Palermo parks, at: [-34.5825, -58.4175], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "Tu-Su 09:30-17:45",
      why: "Statues and an art nouveau glasshouse", about: "The Frenchman who planted the city's parks lived in the brick house." }
  - { name: Ecoparque, is: zoo, area: Palermo parks, at: [-34.5800, -58.4195], fame: 3, minutes: 80, tags: [animals, architecture], setting: outdoor, price: 0, hours: "Tu-Su 11:00-17:30", kids: great,
      why: "Maras loose among mock temples", about: "The Victorian zoo has become a rescue centre and public park." }
  - { name: Galileo Galilei Planetarium, is: museum, area: Palermo parks, at: [-34.5697, -58.4117], fame: 2, minutes: 65, tags: [science, architecture], setting: indoor, price: 1, hours: "Tu-Su 13:00-18:00", kids: great, book: advised,
      why: "A 1960s flying saucer in the park", about: "Dome shows are in Spanish, and meteorites from the Chaco lie by the door." }
  - { name: Fundación Proa, is: gallery, area: La Boca, at: [-34.6400, -58.3615], fame: 3, minutes: 55, tags: [art, views], setting: indoor, price: 1, hours: "We-Su 12:00-19:00", kids: dull,
      why: "Contemporary shows by the old port", about: "The roof terrace looks across to the transporter bridge." }
  - { name: Quinquela Martín Museum, is: gallery, area: La Boca, at: [-34.6386, -58.3607], fame: 2, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:15-18:00",
      why: "The painter who coloured La Boca", about: "His fiery dock scenes and ships' figureheads fill his old flat above a school." }
  - { name: Museo Moderno, aka: [Museo de Arte Moderno de Buenos Aires], is: gallery, area: San Telmo, at: [-34.6220, -58.3705], fame: 2, minutes: 65, tags: [art], setting: indoor, price: 1, hours: "We-Mo 11:00-19:00",
      why: "Argentine art in a cigarette works", about: "Changing displays run from the 1940s to this year." }
  - { name: Parque Lezama, is: park, area: San Telmo, at: [-34.6265, -58.3695], fame: 2, minutes: 30, tags: [local-life, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Chess players and blue onion domes", about: "A Russian church overlooks the slope where the city may have been founded." }
  - { name: National History Museum, aka: [Museo Histórico Nacional], is: museum, area: San Telmo, at: [-34.6270, -58.3707], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "We-Su 11:00-19:00",
      why: "Relics of the wars of independence", about: "Battle flags and a recreation of San Martín's last bedroom occupy a red villa." }
  - { name: Mafalda statue, is: landmark, area: San Telmo, at: [-34.6160, -58.3717], fame: 2, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Share a bench with a comic-strip girl", about: "Quino's soup-hating heroine sits at Defensa and Chile, near his home." }
  - { name: Manzana de las Luces, is: museum, area: Centro, at: [-34.6105, -58.3745], fame: 2, minutes: 40, tags: [history], setting: mixed, price: 0, hours: "We-Su 12:00-18:00",
      why: "The Jesuits' block of learning", about: "Brick courtyards adjoin San Ignacio, the oldest church in the city." }
  - { name: Galería Güemes, is: landmark, area: Centro, at: [-34.6062, -58.3748], fame: 2, minutes: 30, tags: [architecture, views], setting: indoor, price: 0, hours: "Mo-Fr 10:00-17:00",
      why: "Bronze lifts and a rooftop lookout", about: "Saint-Exupéry lodged above this art nouveau arcade." }
  - { name: Palace of Running Waters, aka: [Palacio de Aguas Corrientes], is: museum, area: Recoleta, at: [-34.6006, -58.3950], fame: 2, minutes: 40, tags: [architecture, history], setting: indoor, price: 0, hours: "Mo-Fr 09:00-13:00,14:00-17:00",
      why: "Water tanks dressed in Doulton tiles", about: "Behind 300,000 pieces of English terracotta is a little museum of taps and lavatories." }
  - { name: Fortabat Collection, aka: [Colección Amalita], is: gallery, area: Puerto Madero, at: [-34.5995, -58.3650], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Th-Su 12:00-20:00", kids: dull,
      why: "A cement heiress's Turner and Warhol", about: "Mostly Argentine pictures hang in a long hall on the dock." }
  - { name: Xul Solar Museum, is: gallery, area: Recoleta, at: [-34.5948, -58.4078], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 12:00-19:00; Feb off",
      why: "Dream cities by Borges's best friend", about: "Small watercolours sit beside his invented chess set and piano." }
  - { name: National Library, aka: [Biblioteca Nacional Mariano Moreno], is: landmark, area: Recoleta, at: [-34.5845, -58.3980], fame: 2, minutes: 30, tags: [architecture], setting: mixed, price: 0, hours: "Mo-Fr 09:00-21:00; Sa,Su 12:00-19:00",
      why: "A concrete beast on four legs", about: "Clorindo Testa's brutalist library stands where the Peróns' residence was razed." }
  - { name: Chacarita Cemetery, is: landmark, area: Chacarita, at: [-34.5890, -58.4560], fame: 2, minutes: 70, tags: [history, architecture, music], setting: outdoor, price: 0, hours: "08:00-17:00", kids: dull,
      why: "Gardel, with a lit cigarette in hand", about: "The people's cemetery is vast, with modernist galleries sunk below the lawns." }
  - { name: Mercado de las Pulgas, is: market, area: Chacarita, at: [-34.5808, -58.4440], fame: 2, minutes: 50, tags: [shopping], setting: indoor, price: 0, hours: "Tu-Su 11:00-18:30",
      why: "A hangar of chandeliers and oddments", about: "Furniture restorers and junk dealers share a block on Avenida Dorrego." }
  - { name: River Plate Museum, aka: [Estadio Monumental], is: stadium, area: Belgrano, at: [-34.5465, -58.4515], fame: 3, minutes: 90, tags: [sport], setting: mixed, price: 2, hours: "10:00-19:00", kids: great,
      why: "South America's biggest football ground", about: "A time tunnel of trophies leads out to the stands, unless there is a match or concert." }
  - { name: Carlos Gardel House, aka: [Museo Casa Carlos Gardel], is: museum, area: Almagro, at: [-34.6010, -58.4082], fame: 2, minutes: 35, tags: [music, history], setting: indoor, price: 1, hours: "We-Mo 11:00-19:00",
      why: "Hear every song the great man cut", about: "He bought this modest house near the Abasto market for his mother." }
  - { name: Natural Sciences Museum, aka: [Museo Argentino de Ciencias Naturales], is: museum, area: Almagro, at: [-34.6053, -58.4378], fame: 2, minutes: 85, tags: [science, animals], setting: indoor, price: 1, hours: "Tu-Su 14:00-19:00", kids: great,
      why: "Patagonian dinosaurs and giant sloths", about: "An old-fashioned museum with stone owls at its windows, on Parque Centenario." }
  - { name: Feria de Mataderos, is: market, area: Mataderos, at: [-34.6620, -58.5005], fame: 3, minutes: 130, tags: [local-life, music, food], setting: outdoor, price: 0, hours: "Apr-Dec 10 Su 11:00-18:00", kids: great,
      why: "Folk dancing in the street on Sundays", about: "Country people sell knives, ponchos and locro outside the old cattle market." }
eateries:
  - { name: Don Julio, area: Palermo Soho, at: [-34.5863, -58.4243], cuisine: [steak], price: 4, serves: [lunch, dinner], hours: "11:30-16:00,19:00-01:00", book: required, why: "The most sought-after grill in town" }
  - { name: La Cabrera, area: Palermo Soho, at: [-34.5893, -58.4330], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "12:00-16:00,20:00-24:00", book: advised, why: "Huge steaks with a tray of side dishes" }
  - { name: El Preferido de Palermo, area: Palermo Soho, at: [-34.5853, -58.4253], cuisine: [argentine], price: 3, serves: [lunch, dinner], hours: "12:00-16:00,19:00-24:00", book: advised, why: "Milanesa in a pink corner house" }
  - { name: Sarkis, area: Palermo Soho, at: [-34.5915, -58.4363], cuisine: [armenian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,20:00-24:00", why: "Armenian mezze worth the wait" }
  - { name: Café Tortoni, area: Centro, at: [-34.6088, -58.3783], cuisine: [cafe], price: 2, serves: [breakfast, snack], hours: "08:00-21:00", why: "Chocolate and churros since 1858" }
  - { name: Güerrín, area: Centro, at: [-34.6041, -58.3860], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-01:00", kids: great, why: "A molten slice, eaten standing up" }
  - { name: El Imparcial, area: Centro, at: [-34.6103, -58.3832], cuisine: [spanish], price: 2, serves: [lunch, dinner], hours: "12:00-16:00,20:00-24:00", why: "Puchero at the oldest restaurant" }
  - { name: El Cuartito, area: Retiro, at: [-34.5978, -58.3855], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:30-24:00", why: "Fugazzeta under boxing posters" }
  - { name: Parrilla Peña, area: Centro, at: [-34.6010, -58.3915], cuisine: [steak], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-16:00,20:00-24:00", why: "A plain grill with career waiters" }
  - { name: El Sanjuanino, area: Recoleta, at: [-34.5877, -58.3870], cuisine: [argentine], price: 1, serves: [lunch, dinner], hours: "12:00-16:00,19:00-23:30", why: "Empanadas and locro in a smart street" }
  - { name: La Biela, area: Recoleta, at: [-34.5877, -58.3905], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], hours: "08:00-24:00", why: "Coffee under a vast rubber tree" }
  - { name: Fervor, area: Recoleta, at: [-34.5875, -58.3872], cuisine: [steak, seafood], price: 4, serves: [lunch, dinner], hours: "12:00-16:00,19:00-24:00", book: advised, why: "Beef and Atlantic fish over embers" }
  - { name: La Brigada, area: San Telmo, at: [-34.6182, -58.3722], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "Tu-Su 12:00-15:00,20:00-24:00", book: advised, why: "Steak that the waiter cuts with a spoon" }
  - { name: Bar El Federal, area: San Telmo, at: [-34.6195, -58.3745], cuisine: [argentine, cafe], price: 1, serves: [breakfast, lunch, dinner, drinks], hours: "08:00-24:00", why: "Picadas at a carved 1864 counter" }
  - { name: Desnivel, area: San Telmo, at: [-34.6177, -58.3716], cuisine: [steak], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-24:00", why: "A noisy, smoky, affordable parrilla" }
  - { name: El Gran Paraíso, area: La Boca, at: [-34.6392, -58.3638], cuisine: [grill], price: 2, serves: [lunch], hours: "11:30-17:00", why: "Choripán in a tenement courtyard" }
  - { name: Cabaña Las Lilas, area: Puerto Madero, at: [-34.6042, -58.3665], cuisine: [steak], price: 4, serves: [lunch, dinner], hours: "12:00-24:00", why: "Its own ranch's beef on the dock" }
  - { name: Las Violetas, area: Almagro, at: [-34.6113, -58.4210], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], hours: "07:00-23:00", why: "Trays of cakes under stained glass" }
  - { name: Heladería Cadore, area: Centro, at: [-34.6043, -58.3905], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "13:00-24:00", kids: great, why: "Slow-cooked dulce de leche gelato" }
  - { name: Sacro, area: Palermo Soho, at: [-34.5790, -58.4385], cuisine: [vegan], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-24:00", why: "A stylish night off from beef" }
  - { name: El Imperio de la Pizza, area: Chacarita, at: [-34.5868, -58.4545], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-24:00", why: "Pizza with fainá opposite the station" }
dayTrips:
  - { name: Tigre, at: [-34.4210, -58.5800], by: train, minutes: 75, around: taxi, how: "Take the Mitre line from Retiro to its end.", about: "The gateway to the Paraná delta's islands and stilt houses.",
      sights: [
        { name: Tigre delta boat trip, is: boat, at: [-34.4212, -58.5800], fame: 4, minutes: 100, tags: [nature, local-life], setting: mixed, price: 2, hours: "10:00-17:30", kids: great, why: "Brown creeks that serve as streets", about: "Launches from the river station pass rowing clubs and floating grocers." },
        { name: Puerto de Frutos, is: market, at: [-34.4180, -58.5725], fame: 3, minutes: 60, tags: [shopping], setting: outdoor, price: 0, hours: "10:00-18:00", why: "Wickerwork on the old fruit docks", about: "Many of the stalls open only at weekends." },
        { name: Tigre Art Museum, aka: [Museo de Arte Tigre], is: gallery, at: [-34.4092, -58.5912], fame: 3, minutes: 55, tags: [art, architecture], setting: indoor, price: 1, hours: "We-Su 13:00-18:00", why: "A belle époque casino on the river", about: "Its colonnaded terrace strides out over the road to the bank." } ] }
  - { name: Colonia del Sacramento, at: [-34.4715, -57.8510], by: ferry, minutes: 170, around: taxi, how: "Fast ferries take 75 minutes; arrive well over an hour early with your passport.", about: "A Portuguese smugglers' port across the river in Uruguay.",
      sights: [
        { name: Colonia historic quarter, aka: [Calle de los Suspiros], is: quarter, at: [-34.4725, -57.8515], fame: 4, minutes: 130, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", why: "Rough cobbles and low pink houses", about: "A drawbridge gate opens on a few sleepy blocks founded in 1680." },
        { name: Colonia yacht harbour, is: viewpoint, at: [-34.4685, -57.8530], fame: 2, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", why: "A wooden pier on a river like a sea", about: "Locals bring flasks and mate to the benches.", daylight: true } ] }
  - { name: San Antonio de Areco, at: [-34.2440, -59.4730], by: car, minutes: 100, around: car, how: "Drive out on Route 8, or book a ranch day with a transfer.", about: "A pampas town that keeps up gaucho crafts.",
      sights: [
        { name: Areco old town, is: quarter, at: [-34.2440, -59.4728], fame: 3, minutes: 100, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7", why: "Silversmiths and corner saloons", about: "Workshops around the plaza close for a long siesta." },
        { name: Ricardo Güiraldes Gaucho Museum, is: museum, at: [-34.2360, -59.4790], fame: 2, minutes: 60, tags: [history], setting: mixed, price: 1, hours: "Th-Su 11:00-17:00", why: "Saddles, spurs and an old pulpería", about: "A mock ranch house stands across the pink bridge." } ] }
