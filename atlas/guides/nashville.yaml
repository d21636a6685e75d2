name: Nashville
aka: [Music City]
depth: short
country: US
region: north-america
timeZone: America/Chicago
at: [36.1610, -86.7790]
categories: [city]
tagline: Three chords from morning to closing
expect: "Country music's company town has good bands playing for tips from ten in the morning. Broadway is deafening and overrun by hen parties at weekends, while the songwriters' rooms lie in quieter districts. Hotels and parking are expensive and public transport is thin."
highlights: [A show at the Grand Ole Opry, Honky-tonks on Lower Broadway, Hot chicken with pickles]
bestMonths: [4, 5, 9, 10]
nights: [2, 4]
climate:
  highC: [9, 12, 17, 23, 27, 31, 33, 32, 29, 23, 16, 11]
  lowC: [-1, 1, 5, 9, 15, 19, 21, 21, 17, 10, 4, 1]
  rainDays: [8, 9, 10, 9, 10, 9, 8, 7, 6, 6, 8, 9]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 30, accessMinutes: 7, advice: "Downtown is walkable. Use Uber or Lyft for everything else, and expect surge prices after shows." }
areas:
  - { name: Downtown, at: [36.1610, -86.7780], stay: true, about: "Neon and museums by the Cumberland." }
  - { name: Germantown, at: [36.1740, -86.7880], about: "Brick cottages north of the Capitol." }
  - { name: Midtown, at: [36.1490, -86.8020], stay: true, about: "Studios and the Vanderbilt campus." }
  - { name: Music Valley, at: [36.2070, -86.6925], about: "The Opry's suburban home." }
  - { name: Green Hills, at: [36.0950, -86.8450], about: "Wealthy south-western suburbs." }
hubs:
  - { name: Nashville Airport, is: airport, code: BNA, at: [36.1315, -86.6690], by: taxi, minutes: 25, how: "Cabs charge a flat fare downtown, and bus 18 is the cheap way." }
dishes:
  - { name: hot chicken, for: meal, about: "Fried and painted with cayenne oil; medium is plenty." }
  - { name: a meat and three, for: meal, about: "A cafeteria lunch of one main and three sides." }
  - { name: a Goo Goo Cluster, for: snack, about: "Peanuts, caramel and marshmallow in chocolate." }
sights:
  - { name: Country Music Hall of Fame, is: museum, area: Downtown, at: [36.1583, -86.7761], fame: 5, minutes: 150, tags: [music, history], setting: indoor, price: 3, hours: "09:00-17:00",
      why: "Rhinestone suits and Elvis's Cadillac", about: "Tours of RCA Studio B leave from here at extra cost." }
  - { name: Grand Ole Opry, aka: [Grand Ole Opry House], is: show, area: Music Valley, at: [36.2068, -86.6921], fame: 5, minutes: 135, tags: [music], setting: indoor, price: 4, hours: "Fr,Sa 19:00-21:15", best: evening, book: required,
      why: "A live radio show running since 1925", about: "Stars and newcomers get about three songs each.", tip: "Some winter dates move to the Ryman, and there are often midweek shows too." }
  - { name: Lower Broadway, is: nightlife, area: Downtown, at: [36.1609, -86.7775], fame: 5, minutes: 120, tags: [music, nightlife], setting: mixed, price: 0, hours: "10:00-02:30", best: evening, kids: no,
      why: "A band in every window", about: "Robert's Western World keeps to the old sound; tip the players." }
  - { name: Ryman Auditorium, is: landmark, area: Downtown, at: [36.1613, -86.7785], fame: 5, minutes: 70, tags: [music, history], setting: indoor, price: 3, hours: "09:00-16:00",
      why: "The tabernacle where bluegrass began", about: "By day you can wander the curved oak pews." }
  - { name: Johnny Cash Museum, is: museum, area: Downtown, at: [36.1609, -86.7757], fame: 4, minutes: 70, tags: [music], setting: indoor, price: 3, hours: "09:00-19:00",
      why: "Letters, guitars and black coats", about: "The small, crowded rooms end with his last video." }
  - { name: The Parthenon, is: landmark, area: Midtown, at: [36.1497, -86.8133], fame: 4, minutes: 60, tags: [architecture, art], setting: mixed, price: 2, hours: "09:00-16:30; Su 12:30-16:30", kids: great,
      why: "Full size, with a gilded Athena", about: "The copy was first put up for an exposition in 1897." }
  - { name: National Museum of African American Music, is: museum, area: Downtown, at: [36.1606, -86.7792], fame: 3, minutes: 100, tags: [music, history], setting: indoor, price: 3, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00", kids: great,
      why: "Sing with a gospel choir, mix a beat", about: "Galleries run from spirituals to hip-hop." }
  - { name: Bluebird Cafe, is: show, area: Green Hills, at: [36.1020, -86.8167], fame: 4, minutes: 100, tags: [music], setting: indoor, price: 3, hours: "18:00-19:40,21:00-22:40", best: evening, book: required, kids: dull,
      why: "Hits sung by whoever wrote them", about: "Its ninety seats sell out minutes after release." }
  - { name: Frist Art Museum, is: gallery, area: Downtown, at: [36.1578, -86.7838], fame: 3, minutes: 80, tags: [art, architecture], setting: indoor, price: 2, hours: "Mo,Th-Sa 10:00-17:30; Su 13:00-17:30",
      why: "Touring art in a deco post office", about: "Children get in free and have a studio upstairs." }
  - { name: Tennessee State Museum, is: museum, area: Germantown, at: [36.1725, -86.7905], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00; Su 13:00-17:00",
      why: "From mastodons to the sit-ins", about: "The Civil War rooms show a state split in two." }
  - { name: Nashville Farmers' Market, is: market, area: Germantown, at: [36.1712, -86.7890], fame: 2, minutes: 40, tags: [food], setting: mixed, price: 0, hours: "09:00-16:00", best: morning,
      why: "Tomato sheds and a food hall", about: "Growers turn out mainly from Friday to Sunday." }
  - { name: Cheekwood, is: garden, area: Green Hills, at: [36.0870, -86.8740], fame: 3, minutes: 130, tags: [nature, art], setting: outdoor, price: 3, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "The estate that coffee built", about: "There is a woodland sculpture trail and a garden railway." }
  - { name: John Seigenthaler Pedestrian Bridge, is: viewpoint, area: Downtown, at: [36.1620, -86.7722], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The skyline, at a safe volume", about: "An old truss bridge crosses to the stadium bank." }
eateries:
  - { name: Hattie B's Midtown, area: Midtown, at: [36.1514, -86.7966], cuisine: [southern], price: 1, serves: [lunch, dinner], hours: "11:00-22:00; Su 11:00-16:00",
      why: "Hot chicken in rising grades" }
  - { name: Monell's, area: Germantown, at: [36.1770, -86.7900], cuisine: [southern], price: 2, serves: [breakfast, lunch], hours: "08:00-15:00",
      why: "Pass the bowls along to strangers" }
  - { name: Puckett's, area: Downtown, at: [36.1632, -86.7806], cuisine: [southern, barbecue], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-21:30", kids: great,
      why: "Smoked pork on Church Street" }
  - { name: Husk, area: Downtown, at: [36.1553, -86.7698], cuisine: [southern], price: 4, serves: [dinner], diets: [vegetarian], hours: "17:00-21:30", book: advised,
      why: "Southern produce on Rutledge Hill" }
