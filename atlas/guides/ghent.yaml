name: Ghent
aka: [Gent, Gand, Gante]
depth: short
country: BE
region: europe
timeZone: Europe/Brussels
at: [51.0545, 3.7220]
categories: [city]
tagline: Three towers and the Mystic Lamb
expect: "Ghent has medieval quays to match Bruges, but with a large university and a life of its own. The centre is closed to through traffic and carefully lit at night, and vegetarians eat well. A ten-day street festival takes over in mid-July; mind the trams and bicycles all year."
highlights: [The Van Eycks' altarpiece, Sitting on the Graslei at dusk, The counts' grim castle]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [7, 8, 11, 15, 19, 21, 23, 23, 20, 15, 10, 7]
  lowC: [1, 1, 3, 5, 9, 12, 14, 13, 11, 8, 4, 2]
  rainDays: [12, 11, 10, 9, 10, 10, 10, 10, 10, 11, 13, 14]
closingDays: Jan 1,Dec 25 off
transport: { mode: tram, kmh: 15, accessMinutes: 10, advice: "The main station is a half-hour walk from the old centre, so take a tram and tap a bank card on board." }
areas:
  - { name: Historic centre, at: [51.0550, 3.7230], stay: true, about: "Towers and guild houses where the Leie meets the Lieve." }
  - { name: Arts quarter, at: [51.0400, 3.7220], about: "Museums and student streets near the station." }
hubs:
  - { name: Gent-Sint-Pieters, is: station, at: [51.0360, 3.7108], by: tram, minutes: 20, how: "Trams leave every few minutes for Korenmarkt." }
  - { name: Brussels Airport, is: airport, code: BRU, at: [50.8980, 4.4830], by: train, minutes: 85, how: "Direct trains take about an hour." }
dishes:
  - { name: waterzooi, for: meal, about: "Chicken or fish in a creamy broth with leeks." }
  - { name: cuberdons, for: snack, about: "Purple cones with a runny raspberry centre." }
  - { name: jenever, for: drink, about: "Grain spirit poured to the very brim." }
sights:
  - { name: Ghent Altarpiece, aka: [St Bavo's Cathedral, Sint-Baafskathedraal], is: church, area: Historic centre, at: [51.0530, 3.7268], fame: 5, minutes: 85, tags: [art, religion], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Su 13:00-17:00", book: advised,
      why: "The most often stolen painting", about: "The Van Eycks' panels of 1432 stand in a cathedral chapel, though some may be away for restoration." }
  - { name: Gravensteen, aka: [Castle of the Counts], is: castle, area: Historic centre, at: [51.0572, 3.7208], fame: 5, minutes: 85, tags: [history], setting: mixed, price: 2, hours: "10:00-18:00", kids: great, effort: moderate,
      why: "A moated keep in the middle of town", about: "A comedian narrates the route through Philip of Alsace's fortress of 1180." }
  - { name: Graslei and Korenlei, aka: [Graslei], is: quarter, area: Historic centre, at: [51.0548, 3.7207], fame: 5, minutes: 40, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The grain port's facing rows of gables", about: "Half the city sits on the quay edge in fine weather." }
  - { name: Belfry of Ghent, is: viewpoint, area: Historic centre, at: [51.0537, 3.7248], fame: 4, minutes: 45, tags: [views], setting: mixed, price: 2, hours: "10:00-18:00", effort: moderate,
      why: "A dragon-topped tower with a lift", about: "The gallery looks along the line of church spires." }
  - { name: St Michael's Bridge, is: viewpoint, area: Historic centre, at: [51.0538, 3.7203], fame: 4, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "All three towers, floodlit", about: "This is the one spot from which they line up." }
  - { name: Boat trip on the Leie, is: boat, area: Historic centre, at: [51.0553, 3.7205], fame: 3, minutes: 50, tags: [views, history], setting: outdoor, price: 2, hours: "11:00-16:00; Apr-Oct 10:00-18:00", kids: great,
      why: "The castle walls from the moat", about: "Skippers give the commentary in several languages." }
  - { name: Patershol, is: quarter, area: Historic centre, at: [51.0585, 3.7228], fame: 3, minutes: 35, tags: [history, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Leatherworkers' lanes, now restaurants", about: "The medieval street plan survives behind the Kraanlei." }
  - { name: Museum of Fine Arts, aka: [MSK], is: gallery, area: Arts quarter, at: [51.0382, 3.7240], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:30",
      why: "Bosch, Ensor and the expressionists", about: "Belgium's oldest museum stands at the edge of Citadelpark." }
  - { name: STAM, aka: [Ghent City Museum], is: museum, area: Arts quarter, at: [51.0440, 3.7175], fame: 3, minutes: 85, tags: [history], setting: indoor, price: 2, hours: "Th-Tu 10:00-17:00", kids: great,
      why: "Walk on a giant aerial photograph", about: "The city's story is told round the cloister of Bijloke abbey." }
  - { name: Graffiti Street, aka: [Werregarenstraatje], is: landmark, area: Historic centre, at: [51.0556, 3.7250], fame: 2, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "An alley repainted every week", about: "Spraying is legal along its whole length." }
  - { name: Vrijdagmarkt, is: market, area: Historic centre, at: [51.0570, 3.7257], fame: 3, minutes: 35, tags: [local-life, food], setting: outdoor, price: 0, hours: "Fr 07:30-13:00; Sa 11:00-18:00", best: morning,
      why: "Friday stalls since 1199", about: "Fish and cheese vans park round the statue of Jacob van Artevelde." }
  - { name: St Peter's Abbey garden, is: garden, area: Arts quarter, at: [51.0420, 3.7275], fame: 2, minutes: 35, tags: [nature, history], setting: outdoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "A hidden vineyard and orchard", about: "Grass slopes behind the abbey run down towards the Scheldt." }
eateries:
  - { name: Pakhuis, area: Historic centre, at: [51.0530, 3.7213], cuisine: [belgian, french], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,18:30-22:00",
      why: "A brasserie in an iron warehouse" }
  - { name: "'t Klokhuys", area: Historic centre, at: [51.0580, 3.7230], cuisine: [belgian], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-14:15,18:00-22:00",
      why: "Waterzooi under a wall of clocks" }
  - { name: Amadeus Patershol, area: Historic centre, at: [51.0583, 3.7225], cuisine: [ribs], price: 2, serves: [dinner], hours: "18:00-22:30", kids: great,
      why: "Spare ribs until you give in" }
  - { name: Soup'r, area: Historic centre, at: [51.0528, 3.7228], cuisine: [soup], price: 1, serves: [lunch], diets: [vegetarian], hours: "Tu-Sa 11:30-15:00",
      why: "Big bowls and sandwiches" }
