name: Gdańsk
aka: [Gdansk, Danzig]
depth: short
country: PL
region: europe
timeZone: Europe/Warsaw
at: [54.3495, 18.6530]
categories: [city]
tagline: Amber, gables and Solidarity
expect: >-
  The Second World War began in this Baltic port, and communism started to end in its shipyard.
  The tall merchants' houses were rebuilt from rubble and sandy beaches are a tram ride off. St Dominic's Fair packs the streets for three weeks from late July.
highlights: [Gables along the Long Market, The shipyard gate where Solidarity began, Amber stalls on Mariacka Street]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [2, 3, 6, 12, 17, 20, 23, 23, 18, 12, 7, 3]
  lowC: [-3, -3, 0, 3, 8, 12, 14, 14, 10, 6, 2, -1]
  rainDays: [9, 8, 8, 6, 8, 9, 9, 9, 8, 9, 9, 10]
closingDays: Jan 1,Nov 1,Dec 24,Dec 25 off
transport: { mode: tram, kmh: 19, accessMinutes: 11, advice: "Walk the centre, take trams to the beach and SKM trains to Oliwa and Sopot. The Jakdojade app sells tickets for both.", links: [[Main Town, Westerplatte, bus, 40], [Shipyard, Westerplatte, bus, 40], [Brzeźno, Westerplatte, taxi, 25], [Oliwa, Westerplatte, taxi, 30]] }
areas:
  - { name: Main Town, aka: [Główne Miasto], at: [54.3495, 18.6530], stay: true, about: "The rebuilt merchant streets on the Motława." }
  - { name: Shipyard, at: [54.3590, 18.6540], about: "Cranes and big museums north of the centre." }
  - { name: Oliwa, at: [54.4108, 18.5600], about: "An abbey suburb under wooded hills." }
  - { name: Westerplatte, at: [54.4060, 18.6720], about: "A sandy spit at the harbour mouth." }
  - { name: Brzeźno, at: [54.4120, 18.6270], about: "The nearest seaside district." }
hubs:
  - { name: Gdańsk Lech Wałęsa Airport, is: airport, code: GDN, at: [54.3810, 18.4680], by: train, minutes: 50, how: "Take a train, usually changing at Wrzeszcz, or bus 210." }
  - { name: Gdańsk Główny, is: station, at: [54.3557, 18.6440], by: walk, minutes: 15, how: "Cross the main road and head south-east past the Great Mill." }
dishes:
  - { name: Kashubian herring, for: snack, about: "Marinated fillets with sweet onion and tomato." }
  - { name: pierogi, for: meal, about: "Filled dumplings, made here with goose or salmon too." }
  - { name: Goldwasser, for: drink, about: "A herbal liqueur with flakes of gold leaf." }
sights:
  - { name: Long Market, aka: [Długi Targ], is: square, area: Main Town, at: [54.3485, 18.6535], fame: 5, minutes: 60, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Neptune among the painted gables", about: "Kings processed along this street from the Golden Gate to the Green Gate." }
  - { name: European Solidarity Centre, is: museum, area: Shipyard, at: [54.3612, 18.6495], fame: 5, minutes: 135, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:00-17:00; May-Sep 10:00-19:00",
      why: "How a strike undid an empire", about: "The workers' plywood demands hang in a rust-red hall beside Gate No. 2." }
  - { name: Museum of the Second World War, is: museum, area: Shipyard, at: [54.3560, 18.6600], fame: 5, minutes: 180, tags: [history], setting: indoor, price: 1, hours: "Tu 10:00-16:00; We-Su 10:00-18:00", book: advised, kids: dull,
      why: "The war as civilians lived it", about: "A very large underground exhibition beneath a tilted tower." }
  - { name: St Mary's Church, aka: [Bazylika Mariacka], is: church, area: Main Town, at: [54.3499, 18.6530], fame: 4, minutes: 55, tags: [religion, architecture, views], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Su 13:00-17:00",
      why: "A brick giant with a 1460s clock", about: "The whitewashed nave is free, and a ticket buys the tower's 400 steps." }
  - { name: Motława waterfront and Crane, aka: [Żuraw], is: landmark, area: Main Town, at: [54.3506, 18.6575], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A medieval crane worked by treadmill", about: "Water gates line the quay, and footbridges cross to Granary Island." }
  - { name: Mariacka Street, is: quarter, area: Main Town, at: [54.3495, 18.6555], fame: 4, minutes: 30, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Stone porches and gargoyle spouts", about: "Amber jewellers work in the cellars beneath each terrace." }
  - { name: Westerplatte memorial, aka: [Westerplatte], is: landmark, area: Westerplatte, at: [54.4065, 18.6700], fame: 4, minutes: 80, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Where the shelling began in 1939", about: "Ruined barracks in the woods mark a garrison's seven-day stand." }
  - { name: Amber Museum, aka: [Great Mill], is: museum, area: Main Town, at: [54.3540, 18.6500], fame: 3, minutes: 60, tags: [art, science], setting: indoor, price: 1, hours: "We-Su 10:00-18:00; Mo 12:00-18:00",
      why: "Insects trapped for forty million years", about: "Raw lumps, caskets and a chess set in the Teutonic Knights' mill." }
  - { name: Oliwa Cathedral and park, aka: [Oliwa Cathedral], is: church, area: Oliwa, at: [54.4110, 18.5585], fame: 3, minutes: 90, tags: [music, religion, nature], setting: mixed, price: 0, hours: "Mo-Sa 09:00-17:00; Su 14:00-17:00",
      why: "An organ whose angels move", about: "Short demonstrations are given most days, beside the abbots' gardens." }
  - { name: Góra Gradowa, is: viewpoint, area: Shipyard, at: [54.3572, 18.6395], fame: 2, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset, effort: moderate,
      why: "Cranes and steeples from an old fort", about: "Grassy ramparts and a steel cross behind the railway station." }
  - { name: Brzeźno Beach, is: beach, area: Brzeźno, at: [54.4137, 18.6250], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pale sand, a pier and fried fish", about: "The shore runs unbroken to Sopot, with cold, shallow water." }
  - { name: Main Town Hall, is: museum, area: Main Town, at: [54.3488, 18.6526], fame: 3, minutes: 50, tags: [history, art], setting: indoor, price: 1, hours: "We-Su 10:00-16:00",
      why: "The Red Room's painted ceiling", about: "The council chamber's fittings were hidden during the war and put back." }
eateries:
  - { name: Pierogarnia Mandu, area: Main Town, at: [54.3543, 18.6468], cuisine: [polish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00", kids: great, why: "Dumplings pinched to order" }
  - { name: Bar Mleczny Neptun, area: Main Town, at: [54.3490, 18.6510], cuisine: [polish], price: 1, serves: [lunch], hours: "10:00-17:00", why: "Canteen prices on the grandest street" }
  - { name: Kubicki, area: Main Town, at: [54.3538, 18.6595], cuisine: [polish], price: 3, serves: [lunch, dinner], hours: "13:00-22:00", why: "Herring and duck on the quay since 1918" }
  - { name: Brovarnia, area: Main Town, at: [54.3490, 18.6610], cuisine: [polish], price: 3, serves: [lunch, dinner, drinks], hours: "13:00-23:00", why: "A brewery in a granary by the marina" }
