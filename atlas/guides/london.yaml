name: London
aka: [Greater London, Londres, Londra]
depth: full
country: GB
region: europe
timeZone: Europe/London
at: [51.5115, -0.1260]
categories: [city]
tagline: Palaces, pubs and free museums
expect: >-
  London is a string of old villages along a tidal river, with two thousand years of history and food from everywhere.
  The national museums are free and the parks are huge, which softens the price of beds and of the big paid sights.
  Crossing town takes the best part of an hour, so keep each day to one or two districts. Showers come in any month,
  it is dark by 16:00 in December, and on Christmas Day even the trains stop.
highlights: [The Crown Jewels in the Tower, Big Ben from across the Thames, The Rosetta Stone at the British Museum, Grazing through Borough Market, A West End show and a pint afterwards]
bestMonths: [4, 5, 6, 7, 9]
nights: [4, 7]
climate:
  highC: [8, 9, 12, 15, 18, 21, 24, 23, 20, 16, 11, 9]
  lowC: [3, 3, 4, 6, 9, 12, 14, 14, 12, 9, 6, 3]
  rainDays: [11, 9, 9, 9, 8, 8, 7, 8, 8, 11, 11, 10]
closingDays: Dec 25 off
transport:
  mode: metro
  kmh: 25
  accessMinutes: 13
  advice: >-
    Tap a bank card or phone on the Tube, trains and buses. Each person needs their own, and a daily cap applies by
    itself, while children under 11 ride the Tube and buses free with an adult. Buses take no cash. Central stations
    are often closer on foot than the map suggests, and some lines close for works at weekends.
  links:
    - [Greenwich, The City, train, 35]
    - [Greenwich, Bankside, train, 30]
    - [Greenwich, South Bank, train, 40]
    - [Greenwich, Covent Garden, train, 45]
    - [Greenwich, Soho, train, 50]
    - [Greenwich, Mayfair, train, 45]
    - [Greenwich, Bloomsbury, train, 50]
    - [Greenwich, Shoreditch, train, 45]
    - [Greenwich, Marylebone, train, 50]
    - [Greenwich, Camden, train, 55]
    - [Greenwich, South Kensington, train, 55]
    - [Greenwich, Hyde Park, train, 55]
    - [Greenwich, Notting Hill, train, 60]
    - [Greenwich, Hampstead, train, 65]
    - [Greenwich, Kew, train, 85]
    - [Greenwich, Westminster, ferry, 60]
    - [Greenwich, Tower Hill, ferry, 35]
    - [Kew, South Kensington, metro, 40]
    - [Kew, Hyde Park, metro, 45]
    - [Kew, Notting Hill, metro, 45]
    - [Kew, Westminster, metro, 50]
    - [Kew, Mayfair, metro, 50]
    - [Kew, Soho, metro, 50]
    - [Kew, Covent Garden, metro, 55]
    - [Kew, South Bank, metro, 55]
    - [Kew, Bankside, metro, 60]
    - [Kew, The City, metro, 60]
    - [Kew, Tower Hill, metro, 65]
    - [Kew, Bloomsbury, metro, 60]
    - [Kew, Marylebone, metro, 55]
    - [Kew, Shoreditch, metro, 70]
    - [Kew, Camden, train, 55]
    - [Kew, Hampstead, train, 55]
    - [Hampstead, Camden, metro, 28]
    - [Hampstead, Bloomsbury, metro, 38]
    - [Hampstead, Soho, metro, 40]
    - [Hampstead, Covent Garden, metro, 40]
    - [Hampstead, Marylebone, metro, 42]
    - [Hampstead, Mayfair, metro, 45]
    - [Hampstead, Westminster, metro, 48]
    - [Hampstead, South Bank, metro, 48]
    - [Hampstead, The City, metro, 48]
    - [Hampstead, Bankside, metro, 50]
    - [Hampstead, Tower Hill, metro, 55]
    - [Hampstead, Shoreditch, metro, 48]
    - [Hampstead, Hyde Park, metro, 52]
    - [Hampstead, Notting Hill, metro, 52]
    - [Hampstead, South Kensington, metro, 55]
areas:
  - { name: Covent Garden, aka: [West End, Strand, Holborn], at: [51.5115, -0.1230], stay: true,
      about: "Theatres and shops around the old market, within a walk of half the sights." }
  - { name: Westminster, aka: [Whitehall, Victoria], at: [51.5010, -0.1310], stay: true,
      about: "Parliament, the Abbey and the Palace, crowded by day and empty at night." }
  - { name: South Bank, aka: [Waterloo, Lambeth], at: [51.5045, -0.1155], stay: true,
      about: A riverside promenade of concrete arts halls and family attractions. }
  - { name: Bankside, aka: [Southwark, Borough, London Bridge], at: [51.5060, -0.0920], stay: true,
      about: "Shakespeare's side of the river, from Tate Modern to Borough Market." }
  - { name: The City, aka: [City of London, Square Mile], at: [51.5140, -0.0930],
      about: "The Roman and medieval core, now glass towers and Wren churches, and very quiet at weekends." }
  - { name: Tower Hill, aka: [Tower Bridge, St Katharine Docks], at: [51.5070, -0.0765],
      about: "The fortress, the bridge and the converted wharves on both banks." }
  - { name: Soho, aka: [Chinatown], at: [51.5132, -0.1335],
      about: "A tight grid of restaurants, gay bars and jazz cellars that stays up late." }
  - { name: Bloomsbury, aka: [King's Cross], at: [51.5230, -0.1240], stay: true,
      about: "Garden squares, colleges and bookshops between the British Museum and King's Cross." }
  - { name: Mayfair, aka: [St James's, Piccadilly], at: [51.5090, -0.1420],
      about: "Tailors, auction houses and grand hotels on either side of Piccadilly." }
  - { name: South Kensington, aka: [Knightsbridge], at: [51.4965, -0.1720], stay: true,
      about: Three great museums among white stucco terraces. }
  - { name: Hyde Park, aka: [Kensington, Kensington Gardens], at: [51.5065, -0.1760],
      about: "Two adjoining royal parks, with a lake in the middle and a palace at the far end." }
  - { name: Notting Hill, aka: [Portobello], at: [51.5140, -0.2020],
      about: Painted terraces and private gardens around a long street market. }
  - { name: Shoreditch, aka: [East End, Spitalfields, Bethnal Green], at: [51.5230, -0.0720],
      about: "Markets, murals and bars in streets shaped by Huguenot, Jewish and Bangladeshi arrivals." }
  - { name: Marylebone, aka: [Regent's Park, Baker Street], at: [51.5220, -0.1540], stay: true,
      about: A polished high street between Oxford Street and Regent's Park. }
  - { name: Camden, aka: [Camden Town], at: [51.5400, -0.1480],
      about: "Market stalls and music pubs on the canal, next to the zoo and Primrose Hill." }
  - { name: Greenwich, aka: [Maritime Greenwich], at: [51.4810, -0.0060],
      about: "A naval town downriver, with a hilltop observatory." }
  - { name: Hampstead, at: [51.5600, -0.1700],
      about: A Georgian hill village on the edge of a wild heath. }
  - { name: Kew, at: [51.4810, -0.2910],
      about: A riverside suburb that grew up at the gates of the botanic gardens. }
hubs:
  - { name: Heathrow Airport, aka: [London Heathrow, Heathrow],
      is: airport, code: LHR, at: [51.4700, -0.4543], by: train, minutes: 55,
      how: Take the Elizabeth line to Tottenham Court Road. The Piccadilly line is slower and cheaper. }
  - { name: Gatwick Airport, aka: [London Gatwick, Gatwick],
      is: airport, code: LGW, at: [51.1537, -0.1821], by: train, minutes: 60,
      how: "From the South Terminal, take Thameslink to London Bridge or Blackfriars, or Southern to Victoria." }
  - { name: Stansted Airport, aka: [London Stansted Airport, Stansted],
      is: airport, code: STN, at: [51.8890, 0.2620], by: train, minutes: 75,
      how: The Stansted Express reaches Liverpool Street in about 50 minutes. }
  - { name: Luton Airport, aka: [London Luton, Luton],
      is: airport, code: LTN, at: [51.8790, -0.3760], by: train, minutes: 65,
      how: "Take the DART shuttle to Luton Airport Parkway, then a train to St Pancras." }
  - { name: London City Airport, aka: [City Airport],
      is: airport, code: LCY, at: [51.5037, 0.0495], by: metro, minutes: 40,
      how: "Take the DLR to Bank, or change at Canning Town for the Jubilee line." }
  - { name: Southend Airport, aka: [London Southend Airport],
      is: airport, code: SEN, at: [51.5700, 0.7030], by: train, minutes: 85,
      how: Trains from beside the terminal take about 55 minutes to Liverpool Street. }
  - { name: St Pancras International, aka: [St Pancras, London St Pancras, Eurostar terminal, STP],
      is: station, at: [51.5314, -0.1261], by: metro, minutes: 20,
      how: "Take the Piccadilly line to King's Cross St Pancras. For Eurostar, come 75 minutes early for passport checks." }
  - { name: King's Cross Station, aka: [King's Cross, London Kings Cross, KGX],
      is: station, at: [51.5316, -0.1233], by: metro, minutes: 20,
      how: "Take the Piccadilly line. Trains for Cambridge, York and Edinburgh leave from here." }
  - { name: Paddington Station, aka: [London Paddington, Paddington, PAD],
      is: station, at: [51.5166, -0.1769], by: metro, minutes: 25,
      how: "Take the Elizabeth or Bakerloo line. Trains for Oxford, Bath and Wales leave from here." }
  - { name: Euston Station, aka: [London Euston, Euston, EUS],
      is: station, at: [51.5281, -0.1337], by: metro, minutes: 20,
      how: "Take the Northern line. Trains for Birmingham, Manchester and Glasgow leave from here." }
  - { name: Victoria Station, aka: [London Victoria, VIC],
      is: station, at: [51.4952, -0.1441], by: metro, minutes: 20,
      how: Take the District or Victoria line. Trains for Gatwick and Brighton leave from here. }
  - { name: Waterloo Station, aka: [London Waterloo, Waterloo, WAT],
      is: station, at: [51.5031, -0.1132], by: metro, minutes: 15,
      how: Take the Northern line. Trains for Salisbury and Southampton leave from here. }
  - { name: Liverpool Street Station, aka: [London Liverpool Street, Liverpool Street, LST],
      is: station, at: [51.5179, -0.0817], by: metro, minutes: 22,
      how: Take the Central or Elizabeth line. Trains for Stansted and Norwich leave from here. }
  - { name: London Bridge Station, aka: [LBG],
      is: station, at: [51.5049, -0.0851], by: metro, minutes: 20,
      how: "Take the Jubilee or Northern line. Trains for Gatwick, Brighton and Kent call here." }
  - { name: Charing Cross Station, aka: [London Charing Cross, Charing Cross, CHX],
      is: station, at: [51.5080, -0.1247], by: walk, minutes: 8,
      how: "It is on the Strand by Trafalgar Square, and serves Kent and Hastings." }
  - { name: Marylebone Station, aka: [London Marylebone, MYB],
      is: station, at: [51.5225, -0.1631], by: metro, minutes: 25,
      how: Take the Bakerloo line. Chiltern trains for Bicester and Birmingham leave from here. }
  - { name: Victoria Coach Station, aka: [London Victoria Coach Station, VCS],
      is: coach, at: [51.4925, -0.1483], by: metro, minutes: 30,
      how: "Allow ten minutes on foot from Victoria Tube station, along Buckingham Palace Road." }
  - { name: London International Cruise Terminal, aka: [Tilbury Cruise Terminal, Port of Tilbury],
      is: port, at: [51.4515, 0.3645], by: train, minutes: 75,
      how: "Take a c2c train from Fenchurch Street to Tilbury Town, then a bus or taxi." }
dishes:
  - { name: fish and chips, for: meal,
      about: "Battered cod or haddock with thick chips, malt vinegar and mushy peas." }
  - { name: a Sunday roast, for: meal,
      about: "Roast meat, potatoes, Yorkshire pudding and gravy, served in pubs until it runs out." }
  - { name: a full English breakfast, for: meal,
      about: "Bacon, sausage, egg, beans and toast, best in a plain café with a mug of tea." }
  - { name: pie and mash, for: meal,
      about: The old East End lunch of minced beef pie under a parsley sauce called liquor. }
  - { name: chicken tikka masala, for: meal,
      about: "Tandoori chicken in a creamy tomato sauce, the favourite of the British curry house." }
  - { name: a salt beef beigel, for: snack,
      about: Thick slices of hot brisket with gherkin and fierce mustard. }
  - { name: a Scotch egg, for: snack,
      about: "A soft-boiled egg wrapped in sausage meat and breadcrumbs, sold at pub counters." }
  - { name: scones with clotted cream, for: snack, diets: [vegetarian],
      about: "The heart of afternoon tea, served warm with strawberry jam." }
  - { name: a pint of cask bitter, for: drink,
      about: "Hand-pumped ale, cool and barely fizzy. Order and pay at the bar." }
  - { name: Pimm's, for: drink, diets: [vegetarian],
      about: "A gin cup with lemonade, mint, cucumber and fruit, drunk as soon as the sun is out." }
sights:
  - { name: Tower of London, aka: [The Tower, Crown Jewels],
      is: castle, area: Tower Hill, at: [51.5081, -0.0759], fame: 5, minutes: 180, tags: [history, architecture], setting: mixed, price: 3,
      hours: "Tu-Sa 09:00-17:30; Su,Mo 10:00-17:30; Nov-Feb Tu-Sa 09:00-16:30; Nov-Feb Su,Mo 10:00-16:30; Jan 1 off; Dec 24-Dec 26 off", best: morning, kids: great, effort: moderate, book: advised,
      why: "Crown Jewels, ravens and beheadings",
      about: "William the Conqueror's fortress has been a palace, a prison, a mint and a zoo.",
      tip: "See the jewels first, then join a Yeoman Warder's tour, which is included." }
  - { name: Westminster Abbey, aka: [The Abbey],
      is: church, area: Westminster, at: [51.4994, -0.1273], fame: 5, minutes: 105, tags: [history, religion, architecture], setting: indoor, price: 3,
      hours: "Mo-Fr 09:30-16:30; Sa 09:00-16:00; Dec 24-Dec 26 off", best: morning, book: advised,
      why: Where monarchs are crowned and buried,
      about: "The coronation church since 1066 holds the tombs of Elizabeth I, Newton and Dickens.",
      tip: "Last entry is an hour before closing. Sundays are for worship only, and evensong is free." }
  - { name: British Museum, aka: [The British Museum, Rosetta Stone],
      is: museum, area: Bloomsbury, at: [51.5194, -0.1270], fame: 5, minutes: 165, tags: [history, art], setting: indoor, price: 0,
      hours: "10:00-17:00; Fr 10:00-20:30; Dec 24-Dec 26 off", book: advised,
      why: "The Rosetta Stone, mummies and marbles",
      about: "Objects from every civilisation, some of them disputed, surround a glass-roofed court.",
      tip: Reserve a free slot. The queue at the back door on Montague Place is usually shorter. }
  - { name: Big Ben and the Houses of Parliament, aka: [Big Ben, Houses of Parliament, Palace of Westminster, Elizabeth Tower, Westminster Bridge],
      is: landmark, area: Westminster, at: [51.5007, -0.1246], fame: 5, minutes: 30, tags: [architecture, history, views], setting: outdoor, price: 0,
      hours: "24/7",
      why: The clock tower that stands for London,
      about: Parliament's Victorian Gothic palace stretches along the river below its gilded clock.,
      tip: The best view is from the far end of Westminster Bridge. Tours inside must be booked well ahead. }
  - { name: Buckingham Palace, aka: [The Palace, The Mall, Victoria Memorial],
      is: palace, area: Westminster, at: [51.5014, -0.1419], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: The King's front gates and their sentries,
      about: "The monarch's official London home and its balcony face down the Mall, and are seen from the railings.",
      tip: "The State Rooms open from July to September, with a ticket booked ahead." }
  - { name: Tower Bridge, aka: [Tower Bridge Exhibition],
      is: landmark, area: Tower Hill, at: [51.5055, -0.0754], fame: 5, minutes: 65, tags: [architecture, views, history], setting: mixed, price: 2,
      hours: "09:30-18:00; Dec 24-Dec 26 off", kids: great,
      why: Glass walkways above the lifting bridge,
      about: "The towers of 1894 hide a steel frame, and the steam engines that raised the road are still in place.",
      tip: Crossing at street level is free. The times of bridge lifts are published online. }
  - { name: Borough Market,
      is: market, area: Bankside, at: [51.5055, -0.0910], fame: 4, minutes: 65, tags: [food, local-life], setting: mixed, price: 0,
      hours: "Tu-Fr 10:00-17:00; Sa 09:00-17:00; Su 10:00-16:00; Dec 26,Jan 1 off", best: morning,
      why: "Cheese, oysters and pies under the arches",
      about: London's best-known food market fills iron halls beneath the railway at London Bridge.,
      tip: Saturday lunchtime is a crush. Most stalls take only cards. }
  - { name: National Gallery, aka: [The National Gallery],
      is: gallery, area: Covent Garden, at: [51.5089, -0.1283], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 0,
      hours: "10:00-18:00; Fr 10:00-21:00; Jan 1 off; Dec 24-Dec 26 off",
      why: From Van Eyck to Van Gogh's Sunflowers,
      about: "Seven centuries of European painting, with Leonardo, Velázquez and Turner a few rooms apart.",
      tip: Enter by the Sainsbury Wing. A free timed ticket shortens the queue. }
  - { name: St Paul's Cathedral, aka: [St Paul's, Saint Paul's Cathedral],
      is: church, area: The City, at: [51.5138, -0.0984], fame: 4, minutes: 105, tags: [architecture, religion, views, history], setting: indoor, price: 3,
      hours: "Mo-Sa 08:30-16:30; We 10:00-16:30; Dec 24-Dec 26 off", effort: moderate, book: advised,
      why: Climb inside Wren's great dome,
      about: "Built after the Great Fire, it has Nelson in the crypt and 528 steps to the topmost gallery.",
      tip: "The dome opens later and shuts earlier than the floor, so do not leave it until last." }
  - { name: London Eye, aka: [Millennium Wheel, The Eye],
      is: ride, area: South Bank, at: [51.5033, -0.1196], fame: 4, minutes: 65, tags: [views], setting: indoor, price: 3,
      hours: "11:00-18:00; Apr-Aug 10:00-20:30; Jan 5-Jan 18 off", best: sunset, kids: great, book: advised,
      why: A slow turn high above Big Ben,
      about: Glass capsules take half an hour to go round a 135-metre wheel.,
      tip: "It is much cheaper when booked ahead, and shuts for maintenance in part of January." }
  - { name: Natural History Museum, aka: [NHM],
      is: museum, area: South Kensington, at: [51.4967, -0.1764], fame: 4, minutes: 150, tags: [science, animals, architecture], setting: indoor, price: 0,
      hours: "10:00-17:50; Dec 24-Dec 26 off", kids: great, book: advised,
      why: Dinosaurs in a terracotta cathedral,
      about: A blue whale's skeleton dives through the main hall of a building carved all over with animals.,
      tip: "Reserve a free slot in school holidays, when the queue can take an hour." }
  - { name: Tate Modern,
      is: gallery, area: Bankside, at: [51.5076, -0.0994], fame: 4, minutes: 110, tags: [art, architecture, views], setting: indoor, price: 0,
      hours: "10:00-18:00; Fr,Sa 10:00-21:00; Dec 24-Dec 26 off",
      why: Modern art in a vast power station,
      about: "Picasso, Rothko and Bourgeois hang around a turbine hall that is given to a new artist each year.",
      tip: The Millennium Bridge leads from the door straight to St Paul's. }
  - { name: Covent Garden Piazza, aka: [Covent Garden, Covent Garden Market, Neal's Yard, Seven Dials],
      is: quarter, area: Covent Garden, at: [51.5120, -0.1227], fame: 4, minutes: 65, tags: [shopping, local-life], setting: mixed, price: 0,
      hours: "10:00-20:00", best: afternoon, kids: great,
      why: Street performers round the old market,
      about: "Jugglers and opera singers work the former fruit market, and the lanes lead north to colourful Neal's Yard." }
  - { name: A West End show, aka: [West End theatre, West End musical, Theatreland],
      is: show, area: Soho, at: [51.5122, -0.1315], fame: 4, minutes: 165, tags: [music, art, nightlife], setting: indoor, price: 4,
      hours: "Mo-Sa 19:30-22:15; Dec 24 off", best: evening, book: required,
      why: A musical or play in a gilded theatre,
      about: About forty theatres cluster around Shaftesbury Avenue and the Strand.,
      tip: The TKTS booth in Leicester Square is the official place for cheap seats on the day. }
  - { name: Victoria and Albert Museum, aka: [V&A, The V and A, V&A South Kensington],
      is: museum, area: South Kensington, at: [51.4966, -0.1722], fame: 4, minutes: 135, tags: [art, history], setting: indoor, price: 0,
      hours: "10:00-17:45; Fr 10:00-22:00; Dec 24-Dec 26 off",
      why: "Jewels, fashion and design of every age",
      about: Miles of decorative art include Raphael's tapestry designs and a full-size cast of Trajan's Column.,
      tip: Have tea in the tiled Victorian refreshment rooms behind the garden. }
  - { name: Trafalgar Square, aka: [Nelson's Column],
      is: square, area: Covent Garden, at: [51.5080, -0.1281], fame: 4, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0,
      hours: "24/7",
      why: "Nelson, four lions and a view to Big Ben",
      about: The point from which London's distances are measured is also where it protests and celebrates. }
  - { name: South Bank riverside walk, aka: [South Bank, Queen's Walk, Southbank Centre],
      is: quarter, area: South Bank, at: [51.5070, -0.1150], fame: 4, minutes: 55, tags: [views, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: sunset,
      why: The skyline unrolling along the Thames,
      about: "A traffic-free promenade passes bookstalls, skaters and buskers on its way to Tate Modern." }
  - { name: Hyde Park and Kensington Gardens, aka: [Hyde Park, Kensington Gardens, The Serpentine, Albert Memorial],
      is: park, area: Hyde Park, at: [51.5060, -0.1720], fame: 4, minutes: 85, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "06:00-21:00", kids: great, everyDay: true,
      why: A boating lake in Henry VIII's deer park,
      about: "Paths follow the Serpentine to the Diana fountain, the Peter Pan statue and the gilded Albert Memorial." }
  - { name: Churchill War Rooms, aka: [Cabinet War Rooms],
      is: museum, area: Westminster, at: [51.5021, -0.1290], fame: 3, minutes: 120, tags: [history], setting: indoor, price: 3,
      hours: "09:30-18:00; Dec 24-Dec 26 off", book: advised, kids: dull,
      why: The bunker left as it was in 1945,
      about: "The cabinet's basement headquarters still has the pins in its maps, next to a museum of Churchill's life." }
  - { name: St James's Park, aka: [Saint James's Park],
      is: park, area: Westminster, at: [51.5025, -0.1348], fame: 3, minutes: 40, tags: [nature, views, animals], setting: outdoor, price: 0,
      hours: "05:00-24:00", kids: great, everyDay: true,
      why: Pelicans between palace and Parliament,
      about: The oldest royal park has a footbridge with Buckingham Palace one way and the turrets of Whitehall the other. }
  - { name: Sky Garden, aka: [20 Fenchurch Street, Walkie-Talkie],
      is: viewpoint, area: The City, at: [51.5112, -0.0835], fame: 3, minutes: 65, tags: [views, architecture], setting: indoor, price: 0,
      hours: "Mo-Fr 10:00-18:00; Sa,Su 11:00-21:00; Dec 24-Dec 26 off", best: sunset, book: required,
      why: A free view from a 35th-floor glasshouse,
      about: "Terraces of ferns top the tower known as the Walkie-Talkie, straight across the river from the Shard.",
      tip: "Free tickets come out about three weeks ahead. If they have gone, try Horizon 22 or the Garden at 120." }
  - { name: Camden Market, aka: [Camden Lock, Stables Market],
      is: market, area: Camden, at: [51.5414, -0.1466], fame: 3, minutes: 100, tags: [shopping, food, local-life], setting: mixed, price: 0,
      hours: "10:00-18:00",
      why: Street food and punk relics by the lock,
      about: "Hundreds of stalls fill old canal yards and a Victorian horse hospital, and teenagers love it." }
  - { name: Portobello Road Market, aka: [Portobello Road, Portobello Market, Notting Hill],
      is: market, area: Notting Hill, at: [51.5145, -0.2040], fame: 3, minutes: 105, tags: [shopping, local-life], setting: outdoor, price: 0,
      hours: "Mo-Sa 09:00-18:00; Dec 26,Jan 1 off", best: morning,
      why: Antiques among pastel terraces,
      about: A mile of shops and stalls runs from silver at the south end to vintage clothes under the flyover.,
      tip: Saturday is the full market and Friday the next best. On other days there are few stalls. }
  - { name: Changing the Guard, aka: [Changing of the Guard, Guard Mounting],
      is: show, area: Westminster, at: [51.5018, -0.1407], fame: 3, minutes: 80, tags: [history, music], setting: outdoor, price: 0,
      hours: "Mo,We,Fr 10:20-11:45", best: morning,
      why: Bearskins and a marching band,
      about: "The old guard hands over to the new in the forecourt of Buckingham Palace at 11:00.",
      tip: "Check the Household Division's calendar, as dates change and rain cancels it. The Mall has more room than the gates." }
  - { name: Brick Lane and Spitalfields, aka: [Brick Lane, Old Spitalfields Market, Shoreditch street art],
      is: quarter, area: Shoreditch, at: [51.5205, -0.0725], fame: 3, minutes: 105, tags: [local-life, art, shopping, food], setting: mixed, price: 0,
      hours: "10:00-18:30",
      why: "Murals, vintage rails and weavers' houses",
      about: Walk from the covered market along Georgian Fournier Street to the painted walls round the old Truman Brewery.,
      tip: "Sunday has the most stalls, and the biggest crowds." }
  - { name: Royal Observatory, aka: [Royal Observatory Greenwich, Prime Meridian, Greenwich Park],
      is: museum, area: Greenwich, at: [51.4769, -0.0005], fame: 3, minutes: 100, tags: [science, history, views], setting: mixed, price: 3,
      hours: "10:00-17:00; Dec 24-Dec 26 off", effort: moderate, book: advised,
      why: Stand astride the Prime Meridian,
      about: Harrison's sea clocks are kept on a hill that looks over Greenwich Park to Canary Wharf.,
      tip: "It is a short, steep climb, and the view from outside the gate is free. Building works may close some rooms." }
  - { name: Kew Gardens, aka: ["Royal Botanic Gardens, Kew", Kew],
      is: garden, area: Kew, at: [51.4787, -0.2956], fame: 3, minutes: 210, tags: [nature, science], setting: mixed, price: 3,
      hours: "10:00-18:00; Apr-Sep 10:00-19:00; Nov-Jan 10:00-15:00; Feb 10:00-17:00; Dec 24 off", kids: great, effort: moderate, book: advised,
      why: Victorian glasshouses and a treetop walk,
      about: The world's most varied collection of living plants covers some 130 hectares beside the Thames.,
      tip: "Check which glasshouses are open, as the Palm House is due for a long restoration." }
  - { name: Science Museum,
      is: museum, area: South Kensington, at: [51.4978, -0.1745], fame: 3, minutes: 135, tags: [science, history], setting: indoor, price: 0,
      hours: "10:00-18:00; Dec 24-Dec 26 off", kids: great, book: advised,
      why: "Steam engines, spacecraft and experiments",
      about: Floors of original machines run from Watt's workshop to the Apollo 10 capsule.,
      tip: "Wonderlab, the best part for children, needs a paid ticket." }
  - { name: Soho and Chinatown by night, aka: [Soho, Chinatown, Piccadilly Circus, Leicester Square],
      is: nightlife, area: Soho, at: [51.5118, -0.1320], fame: 3, minutes: 65, tags: [nightlife, local-life, food], setting: outdoor, price: 0,
      hours: "24/7", best: evening,
      why: "Bright screens, lanterns and packed pubs",
      about: Walk from the lights of Piccadilly Circus through Gerrard Street to the bars of Old Compton Street. }
  - { name: Shakespeare's Globe, aka: [Globe Theatre, The Globe],
      is: show, area: Bankside, at: [51.5081, -0.0972], fame: 3, minutes: 165, tags: [art, history], setting: outdoor, price: 2,
      hours: "Apr 23-Oct 20 Tu-Sa 19:30-22:15", best: evening, kids: dull, book: advised,
      why: Shakespeare under the open sky,
      about: Plays are staged in a thatched oak copy of the playhouse of 1599.,
      tip: "Standing tickets are the cheapest and closest, but you cannot sit down or put up an umbrella." }
  - { name: Kensington Palace,
      is: palace, area: Hyde Park, at: [51.5050, -0.1877], fame: 3, minutes: 95, tags: [history, art], setting: indoor, price: 3,
      hours: "We-Su 10:00-18:00; Nov-Feb We-Su 10:00-16:00; Dec 24-Dec 26 off", book: advised,
      why: "Victoria's childhood rooms, Diana's home",
      about: The public half of a working palace has Georgian state rooms and changing shows of royal dress. }
  - { name: Tate Britain,
      is: gallery, area: Westminster, at: [51.4911, -0.1278], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 0,
      hours: "10:00-18:00; Dec 24-Dec 26 off",
      why: Rooms of Turner and the Pre-Raphaelites,
      about: "Five hundred years of British art hang in date order, with far smaller crowds than at Tate Modern." }
  - { name: Old Royal Naval College, aka: [Painted Hall],
      is: landmark, area: Greenwich, at: [51.4833, -0.0060], fame: 3, minutes: 60, tags: [architecture, art, history], setting: mixed, price: 2,
      hours: "10:00-17:00; Dec 24-Dec 26 off",
      why: Lie back under a huge Baroque ceiling,
      about: "Wren's twin domes frame the river, and the Painted Hall took James Thornhill nineteen years." }
  - { name: Cutty Sark,
      is: museum, area: Greenwich, at: [51.4829, -0.0096], fame: 3, minutes: 65, tags: [history], setting: mixed, price: 2,
      hours: "10:00-17:00; Dec 24-Dec 26 off", kids: great,
      why: Walk beneath a tea clipper's golden hull,
      about: "One of the fastest sailing ships of her day, launched in 1869, is raised above her dry dock." }
  - { name: Thames cruise, aka: [Thames river cruise, Westminster Pier, City Cruises],
      is: boat, area: Westminster, at: [51.5019, -0.1231], fame: 3, minutes: 90, tags: [views, history], setting: mixed, price: 2,
      hours: "10:00-18:00; Nov-Mar 10:20-16:30", kids: great,
      why: "The landmarks in order, from the water",
      about: "Sightseeing boats take about 40 minutes each way between Westminster and the Tower, with the crew as guides." }
  - { name: Horse Guards and Whitehall, aka: [Horse Guards Parade, Downing Street, 10 Downing Street, Whitehall],
      is: landmark, area: Westminster, at: [51.5047, -0.1272], fame: 3, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0,
      hours: "10:00-16:00",
      why: Mounted sentries and Downing Street's gates,
      about: The street of ministries runs past the Cenotaph to the archway where the Household Cavalry stand guard.,
      tip: "Keep clear of the horses, which do bite." }
  - { name: The View from the Shard, aka: [The Shard, Shard],
      is: viewpoint, area: Bankside, at: [51.5045, -0.0865], fame: 3, minutes: 65, tags: [views], setting: indoor, price: 3,
      hours: "We-Su 11:00-19:00; Apr-Sep 10:00-22:00", best: sunset, book: advised,
      why: "The railways like a toy set, 72 floors down",
      about: The top floor of Britain's tallest building is partly open to the sky. }
  - { name: Piccadilly's arcades and Fortnum's, aka: [Fortnum & Mason, Burlington Arcade, Jermyn Street, Hatchards],
      is: quarter, area: Mayfair, at: [51.5084, -0.1385], fame: 3, minutes: 65, tags: [shopping, history, food], setting: mixed, price: 0,
      hours: "Mo-Sa 10:00-19:00; Su 12:00-18:00; Dec 26 off", kids: dull,
      why: "The royal grocer, hatter and bookseller",
      about: "Tea at Fortnum & Mason, books at Hatchards and shirts in Jermyn Street have been sold here for two centuries and more." }
  - { name: Harrods,
      is: shop, area: South Kensington, at: [51.4994, -0.1632], fame: 3, minutes: 55, tags: [shopping, food], setting: indoor, price: 0,
      hours: "Mo-Sa 10:00-21:00; Su 12:00-18:00",
      why: Tiled food halls and shameless luxury,
      about: The Knightsbridge department store is worth seeing for its Edwardian food halls alone. }
  - { name: Regent's Park, aka: [The Regent's Park, Queen Mary's Gardens],
      is: park, area: Marylebone, at: [51.5280, -0.1535], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 0,
      hours: "05:00-21:00", everyDay: true,
      why: Rose gardens ringed by cream terraces,
      about: "John Nash's park has herons on its boating lake and 12,000 roses that peak in June." }
  - { name: Wallace Collection, aka: [The Wallace Collection, Hertford House],
      is: gallery, area: Marylebone, at: [51.5175, -0.1530], fame: 3, minutes: 80, tags: [art, history], setting: indoor, price: 0,
      hours: "10:00-17:00; Dec 24-Dec 26 off",
      why: The Laughing Cavalier in a silk-lined house,
      about: "One family's French paintings, porcelain and armour fill their town mansion." }
  - { name: Sir John Soane's Museum, aka: [Soane Museum],
      is: museum, area: Covent Garden, at: [51.5170, -0.1174], fame: 3, minutes: 65, tags: [art, architecture, history], setting: indoor, price: 0,
      hours: "We-Su 10:00-17:00; Jan 1 off; Dec 24-Dec 26 off", kids: dull,
      why: "An architect's house, crammed to the roof",
      about: "Mirrors, marbles, Hogarths and a pharaoh's sarcophagus stand as he left them in 1837.",
      tip: "Large bags are not allowed, and there is often a short queue." }
  - { name: Courtauld Gallery, aka: [The Courtauld, Somerset House],
      is: gallery, area: Covent Garden, at: [51.5115, -0.1173], fame: 3, minutes: 80, tags: [art, architecture], setting: indoor, price: 2,
      hours: "10:00-18:00; Dec 26 off", kids: dull,
      why: "Manet's barmaid, Van Gogh's bandaged ear",
      about: A small collection of very famous Impressionists occupies the top floor of Somerset House. }
  - { name: National Portrait Gallery, aka: [NPG],
      is: gallery, area: Covent Garden, at: [51.5096, -0.1281], fame: 3, minutes: 85, tags: [art, history], setting: indoor, price: 0,
      hours: "10:30-18:00; Fr,Sa 10:30-21:00; Dec 24-Dec 26 off",
      why: British history told in faces,
      about: Start with the Tudors on the top floor and work down to living writers and footballers. }
  - { name: Imperial War Museum, aka: [IWM London],
      is: museum, area: South Bank, at: [51.4958, -0.1086], fame: 3, minutes: 135, tags: [history], setting: indoor, price: 0,
      hours: "10:00-18:00; Dec 24-Dec 26 off",
      why: Two world wars through those who were there,
      about: "A Spitfire hangs in the atrium of the former Bedlam hospital, above galleries built from personal stories.",
      tip: The Holocaust Galleries are not advised for children under 14. }
  - { name: Primrose Hill,
      is: viewpoint, area: Camden, at: [51.5396, -0.1608], fame: 2, minutes: 45, tags: [views, nature], setting: outdoor, price: 0,
      hours: "06:00-22:00", best: sunset, everyDay: true,
      why: The whole skyline from a grassy slope,
      about: A short climb from a street of pastel houses gives a view from Canary Wharf to the London Eye. }
  - { name: Liberty and Carnaby Street, aka: [Liberty, Carnaby Street, Regent Street, Oxford Street],
      is: shop, area: Soho, at: [51.5138, -0.1400], fame: 2, minutes: 65, tags: [shopping, architecture], setting: mixed, price: 0,
      hours: "Mo-Sa 10:00-20:00; Su 12:00-18:00",
      why: A mock-Tudor store built from warships,
      about: Liberty's creaking galleries of printed fabric stand between Regent Street and the lanes of 1960s fashion. }
  - { name: British Library, aka: [Treasures of the British Library],
      is: museum, area: Bloomsbury, at: [51.5299, -0.1277], fame: 2, minutes: 60, tags: [history, art], setting: indoor, price: 0,
      hours: "Mo-Th 09:30-20:00; Fr 09:30-18:00; Sa 09:30-17:00; Su 11:00-17:00; Jan 1 off; Dec 24-Dec 26 off", kids: dull,
      why: Magna Carta and Beatles lyrics in one room,
      about: The free Treasures gallery shows the national library's rarest manuscripts and maps. }
  - { name: Platform 9¾ and Coal Drops Yard, aka: [Platform 9 3/4, Coal Drops Yard, Granary Square],
      is: quarter, area: Bloomsbury, at: [51.5335, -0.1245], fame: 2, minutes: 65, tags: [shopping, architecture], setting: mixed, price: 0,
      hours: "09:00-21:00", kids: great,
      why: "Harry Potter's trolley, then the fountains",
      about: "Behind King's Cross, Victorian coal sheds on the canal now hold shops and a square of water jets.",
      tip: The queue for a photo with the trolley can pass an hour at midday. }
  - { name: Leadenhall Market,
      is: landmark, area: The City, at: [51.5128, -0.0835], fame: 2, minutes: 25, tags: [architecture, history], setting: mixed, price: 0,
      hours: "24/7",
      why: A painted arcade under the skyscrapers,
      about: "The iron and glass hall of 1881 stands on the Roman forum, next to the inside-out Lloyd's building.",
      tip: Most of its shops and pubs shut at weekends. }
  - { name: St Dunstan in the East, aka: [St Dunstan-in-the-East],
      is: garden, area: The City, at: [51.5097, -0.0825], fame: 2, minutes: 20, tags: [nature, history], setting: outdoor, price: 0,
      hours: "08:00-19:00; Dec 26,Jan 1 off",
      why: A bombed church taken over by creepers,
      about: "Wren's steeple survived the Blitz, and the roofless nave was planted as a garden." }
  - { name: Hampstead Heath, aka: [Parliament Hill, The Heath],
      is: park, area: Hampstead, at: [51.5597, -0.1598], fame: 2, minutes: 110, tags: [nature, views], setting: outdoor, price: 0,
      hours: "24/7", effort: moderate,
      why: "Woods, swimming ponds and a long view",
      about: More than 300 hectares of rough countryside rise to the kite flyers' summit of Parliament Hill.,
      tip: The paths are muddy from autumn to spring. }
  - { name: Kenwood House, aka: [Kenwood],
      is: gallery, area: Hampstead, at: [51.5714, -0.1676], fame: 2, minutes: 60, tags: [art, architecture], setting: indoor, price: 0,
      hours: "10:00-17:00; Nov-Mar 10:00-16:00; Jan 1 off; Dec 24-Dec 26 off",
      why: A Rembrandt and a Vermeer on the Heath,
      about: Robert Adam's white villa has a pastel library and a brewer's collection of Old Masters. }
  - { name: Columbia Road Flower Market, aka: [Columbia Road],
      is: market, area: Shoreditch, at: [51.5293, -0.0696], fame: 2, minutes: 60, tags: [local-life, shopping, nature], setting: outdoor, price: 0,
      hours: "Su 08:00-15:00", best: morning,
      why: A street of flowers and Cockney patter,
      about: "Every Sunday, growers fill a Victorian terrace whose little shops open just for the day." }
  - { name: National Maritime Museum,
      is: museum, area: Greenwich, at: [51.4810, -0.0054], fame: 2, minutes: 90, tags: [history, science], setting: indoor, price: 0,
      hours: "10:00-17:00; Dec 24-Dec 26 off", kids: great,
      why: "Nelson's coat, bullet hole and all",
      about: "Figureheads, polar relics and the history of trade and slavery, with two play galleries for children." }
  - { name: HMS Belfast,
      is: museum, area: Tower Hill, at: [51.5066, -0.0813], fame: 2, minutes: 105, tags: [history], setting: mixed, price: 3,
      hours: "10:00-17:00; Dec 24-Dec 26 off", kids: great, effort: moderate,
      why: Nine decks of a D-Day cruiser,
      about: Steep ladders lead from the gun turrets down to the boiler rooms of a warship moored by Tower Bridge. }
  - { name: London Transport Museum,
      is: museum, area: Covent Garden, at: [51.5120, -0.1212], fame: 2, minutes: 95, tags: [history, science], setting: indoor, price: 3,
      hours: "10:00-18:00; Dec 24-Dec 26 off", kids: great,
      why: Climb aboard old buses and Tube trains,
      about: "The former flower market holds horse trams, a steam Underground engine and a century of posters.",
      tip: "Children go free, and an adult's ticket lasts a year." }
  - { name: London Zoo, aka: [ZSL London Zoo],
      is: zoo, area: Camden, at: [51.5353, -0.1534], fame: 2, minutes: 195, tags: [animals], setting: outdoor, price: 3,
      hours: "10:00-17:00; Apr-Aug 10:00-18:00; Nov-Feb 10:00-16:00", kids: great, book: advised,
      why: Lions and penguins in Regent's Park,
      about: "The oldest scientific zoo, opened in 1828, has walk-through enclosures of monkeys and butterflies." }
  - { name: Madame Tussauds, aka: [Madame Tussauds London],
      is: activity, area: Marylebone, at: [51.5229, -0.1548], fame: 2, minutes: 100, tags: [history], setting: indoor, price: 3,
      hours: "10:00-16:00", kids: great, book: advised,
      why: Selfies with wax royals and film stars,
      about: The original waxworks adds a taxi ride through London's history and a superhero film. }
  - { name: Sea Life London Aquarium, aka: [London Aquarium],
      is: aquarium, area: South Bank, at: [51.5018, -0.1196], fame: 2, minutes: 85, tags: [animals], setting: indoor, price: 3,
      hours: "10:00-17:00", kids: great, book: advised,
      why: Sharks and penguins under County Hall,
      about: "A one-way route passes a glass tunnel, a ray pool and tanks of jellyfish." }
  - { name: Young V&A, aka: [Museum of Childhood],
      is: museum, area: Shoreditch, at: [51.5290, -0.0550], fame: 1, minutes: 95, tags: [art], setting: indoor, price: 0,
      hours: "10:00-17:45; Dec 24-Dec 26 off", kids: great,
      why: A design museum made for children,
      about: "Dolls' houses, a stage and building games suit everyone from babies to young teenagers." }
  - { name: Postal Museum and Mail Rail, aka: [Postal Museum, Mail Rail],
      is: ride, area: Bloomsbury, at: [51.5247, -0.1139], fame: 1, minutes: 105, tags: [history, science], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-17:00; Dec 24-Dec 26 off", kids: great, book: advised,
      why: Ride a tiny train through the mail tunnels,
      about: "A 15-minute loop follows the Post Office's own underground railway, in very snug carriages." }
  - { name: Hamleys,
      is: shop, area: Soho, at: [51.5128, -0.1401], fame: 1, minutes: 45, tags: [shopping], setting: indoor, price: 0,
      hours: "Mo-Sa 10:00-20:00; Su 12:00-18:00", kids: great,
      why: Seven floors of toys,
      about: Staff fly planes and do magic tricks in the aisles of a toy shop founded in 1760. }
  - { name: Royal Academy of Arts, aka: [Royal Academy, Burlington House, RA],
      is: gallery, area: Mayfair, at: [51.5093, -0.1396], fame: 2, minutes: 90, tags: [art], setting: indoor, price: 3,
      hours: "Tu-Su 10:00-18:00; Fr 10:00-21:00; Dec 24-Dec 26 off", book: advised, kids: dull,
      why: "Major exhibitions, run by artists",
      about: A Piccadilly palace stages big loan shows and a Summer Exhibition that anyone may enter. }
  - { name: Little Venice, aka: [Regent's Canal],
      is: quarter, area: Notting Hill, at: [51.5213, -0.1830], fame: 2, minutes: 50, tags: [local-life, nature], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: Painted narrowboats under willows,
      about: "Two canals meet among stucco villas, and a water bus leaves for Camden Lock." }
  - { name: Leighton House, aka: [Leighton House Museum],
      is: museum, area: Notting Hill, at: [51.4986, -0.2031], fame: 1, minutes: 60, tags: [art, architecture], setting: indoor, price: 2,
      hours: "We-Mo 10:00-17:30; Jan 1 off; Dec 24-Dec 26 off", kids: dull,
      why: A painter's hall of Damascus tiles,
      about: "A Victorian artist's studio house hides a golden dome and a fountain, on the edge of Holland Park." }
  - { name: Abbey Road crossing, aka: [Abbey Road, Abbey Road Studios],
      is: landmark, area: Marylebone, at: [51.5320, -0.1773], fame: 1, minutes: 25, tags: [music], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: Walk the Beatles' zebra crossing,
      about: "The album cover was shot outside the studios, which are closed to visitors apart from a shop.",
      tip: "Use St John's Wood station. It is a real road, with impatient drivers." }
  - { name: Ronnie Scott's, aka: [Ronnie Scott's Jazz Club],
      is: show, area: Soho, at: [51.5134, -0.1316], fame: 3, minutes: 105, tags: [music, nightlife], setting: indoor, price: 4,
      hours: "Mo-Sa 21:00-22:45; Dec 24-Dec 26 off", best: evening, kids: no, book: required,
      why: "Britain's great jazz club, since 1959",
      about: Lamp-lit tables rise in tiers around a stage that has held Ella Fitzgerald and Nina Simone. }
  - { name: Royal Opera House, aka: [Royal Ballet and Opera, ROH, Royal Ballet],
      is: show, area: Covent Garden, at: [51.5129, -0.1222], fame: 2, minutes: 180, tags: [music, art], setting: indoor, price: 4,
      hours: "Sep 12-Jul 20 Mo-Sa 19:30-22:30; Dec 24 off", best: evening, kids: dull, book: required,
      why: Opera or ballet in red and gold,
      about: The Royal Opera and the Royal Ballet take turns in a horseshoe auditorium of 1858.,
      tip: "Long operas start earlier, so check your ticket. There is no dress code." }
  - { name: A concert at the Royal Albert Hall, aka: [Royal Albert Hall, The Proms],
      is: show, area: South Kensington, at: [51.5009, -0.1774], fame: 2, minutes: 150, tags: [music, architecture], setting: indoor, price: 3,
      hours: "19:30-22:00", best: evening, book: required,
      why: Music in a vast Victorian rotunda,
      about: "Orchestras, rock bands and circus fill the calendar, and the Proms run from mid-July to mid-September.",
      tip: There is something on most nights. Cheap standing tickets for the Proms are sold on the day. }
  - { name: Ye Olde Cheshire Cheese, aka: [Cheshire Cheese],
      is: nightlife, area: The City, at: [51.5143, -0.1072], fame: 2, minutes: 60, tags: [nightlife, history], setting: indoor, price: 1,
      hours: "Mo-Sa 12:00-23:00; Dec 26,Jan 1 off", best: evening, kids: no,
      why: A pint in the cellars where Dickens drank,
      about: "Rebuilt just after the Great Fire, this Fleet Street pub is a warren of dark rooms and coal grates." }
  - { name: Jack the Ripper walk, aka: [Jack the Ripper tour],
      is: activity, area: Tower Hill, at: [51.5098, -0.0766], fame: 2, minutes: 120, tags: [history], setting: outdoor, price: 2,
      hours: "19:30-21:30; Dec 24 off", best: evening, kids: no, book: advised,
      why: Victorian Whitechapel after dark,
      about: "Guides lead the way from Tower Hill station through the alleys of the 1888 murders, and the lives of the victims." }
  - { name: The Comedy Store, aka: [Comedy Store],
      is: show, area: Soho, at: [51.5101, -0.1323], fame: 2, minutes: 120, tags: [nightlife], setting: indoor, price: 3,
      hours: "We-Su 19:30-21:30; Dec 24-Dec 26 off", best: evening, kids: no, book: advised,
      why: Stand-up from the top of the circuit,
      about: The basement club that launched alternative comedy also has improvised shows on Sundays.,
      tip: "Fridays and Saturdays often have an early and a late show, so check the time." }
  - { name: Shoreditch bars, aka: [Rivington Street, Hoxton Square],
      is: nightlife, area: Shoreditch, at: [51.5260, -0.0805], fame: 2, minutes: 100, tags: [nightlife, music], setting: indoor, price: 2,
      hours: "18:00-01:00", best: evening, kids: no,
      why: Cocktail cellars and warehouse bars,
      about: The streets between Old Street and Shoreditch High Street are loudest from Thursday to Saturday.,
      tip: "Carry photo ID, as many doors scan it." }
  - { name: The George Inn, aka: [George Inn],
      is: nightlife, area: Bankside, at: [51.5042, -0.0900], fame: 2, minutes: 60, tags: [nightlife, history], setting: mixed, price: 1,
      hours: "11:00-23:00", best: evening, kids: dull,
      why: London's last galleried coaching inn,
      about: Tables fill the cobbled yard of a 17th-century pub that belongs to the National Trust. }
eateries:
  - { name: Rules, area: Covent Garden, at: [51.5108, -0.1232],
      cuisine: [british], price: 4, serves: [lunch, dinner],
      hours: "Tu-Su 12:00-22:00; Dec 26 off", book: advised, kids: dull,
      why: Game and steamed puddings since 1798 }
  - { name: Dishoom Covent Garden, aka: [Dishoom], area: Covent Garden, at: [51.5125, -0.1269],
      cuisine: [indian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, gluten-free, halal],
      hours: "08:00-23:00; Dec 26 off",
      why: Black dal in a Bombay-style café,
      tip: "Expect a queue after 18:00. The chicken and lamb are halal, though pork and alcohol are also served." }
  - { name: J Sheekey, aka: [J. Sheekey], area: Covent Garden, at: [51.5109, -0.1278],
      cuisine: [seafood, british], price: 4, serves: [lunch, dinner],
      hours: "12:00-23:00; Su 12:00-22:00", book: advised, kids: dull,
      why: Fish pie among the theatre crowd }
  - { name: Café in the Crypt, aka: [St Martin-in-the-Fields café], area: Covent Garden, at: [51.5089, -0.1267],
      cuisine: [british, cafe], price: 1, serves: [lunch, snack], diets: [vegetarian],
      hours: "10:00-17:00",
      why: A cheap lunch under church vaults }
  - { name: Punjab, aka: [Punjab Restaurant], area: Covent Garden, at: [51.5152, -0.1265],
      cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan],
      hours: "12:00-22:30",
      why: "North Indian cooking, family-run since 1946" }
  - { name: Gordon's Wine Bar, aka: [Gordon's], area: Covent Garden, at: [51.5079, -0.1233],
      cuisine: [wine-bar], price: 2, serves: [drinks],
      hours: "Mo-Sa 11:00-23:00; Su 12:00-22:00", kids: no,
      why: Sherry and cheese in a candlelit cellar }
  - { name: Brasserie Zédel, aka: [Zedel], area: Soho, at: [51.5105, -0.1356],
      cuisine: [french], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "12:00-23:00; Su 12:00-22:00", book: advised,
      why: A gilded Art Deco hall at modest prices }
  - { name: Mildreds Soho, aka: [Mildreds], area: Soho, at: [51.5131, -0.1364],
      cuisine: [vegan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free],
      hours: "12:00-22:00",
      why: Meat-free cooking in Soho since 1988 }
  - { name: Barrafina Dean Street, aka: [Barrafina], area: Soho, at: [51.5140, -0.1326],
      cuisine: [spanish, tapas], price: 3, serves: [lunch, dinner],
      hours: "Mo-Sa 12:00-15:00,17:00-22:00; Dec 24-Dec 26 off", kids: dull,
      why: Tapas cooked across a marble counter }
  - { name: Four Seasons Chinatown, aka: [Four Seasons Gerrard Street], area: Soho, at: [51.5118, -0.1307],
      cuisine: [chinese, cantonese], price: 2, serves: [lunch, dinner],
      hours: "12:00-23:00",
      why: "Cantonese roast duck, briskly served" }
  - { name: Maison Bertaux, area: Soho, at: [51.5133, -0.1302],
      cuisine: [bakery, french], price: 1, serves: [breakfast, snack], diets: [vegetarian],
      hours: "09:30-18:00",
      why: Cream cakes in a tea room of 1871 }
  - { name: The Wolseley, aka: [Wolseley], area: Mayfair, at: [51.5074, -0.1410],
      cuisine: [european], price: 3, serves: [breakfast, lunch, dinner, snack], diets: [vegetarian],
      hours: "07:00-23:00; Sa 08:00-23:00; Su 08:00-22:00", book: advised,
      why: A grand café in a 1920s car showroom }
  - { name: Diamond Jubilee Tea Salon, aka: [Afternoon tea at Fortnum & Mason], area: Mayfair, at: [51.5083, -0.1383],
      cuisine: [british, afternoon-tea], price: 4, serves: [snack], diets: [vegetarian, vegan, gluten-free],
      hours: "11:30-18:00; Dec 26 off", book: required,
      why: "The full afternoon tea, at Fortnum's" }
  - { name: Regency Café, aka: [Regency Cafe], area: Westminster, at: [51.4940, -0.1322],
      cuisine: [british, cafe], price: 1, serves: [breakfast, lunch],
      hours: "Mo-Fr 07:00-14:30; Sa 07:00-12:00; Dec 24-Jan 1 off",
      why: A proper fry-up in a tiled 1946 café,
      tip: Order at the counter before you take a table. }
  - { name: The Red Lion, aka: [Red Lion Westminster], area: Westminster, at: [51.5021, -0.1257],
      cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks],
      hours: "Mo-Sa 11:30-22:00; Su 12:00-20:00",
      why: Pies in the politicians' local }
  - { name: The Cinnamon Club, aka: [Cinnamon Club], area: Westminster, at: [51.4977, -0.1298],
      cuisine: [indian], price: 4, serves: [lunch, dinner], diets: [vegetarian],
      hours: "Mo-Sa 12:00-14:45,17:30-22:00; Dec 26,Jan 1 off", book: advised, kids: dull,
      why: Refined Indian food in an old library }
  - { name: Padella, area: Bankside, at: [51.5052, -0.0899],
      cuisine: [italian, pasta], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "12:00-15:45,17:00-22:00; Dec 24-Dec 26 off",
      why: Fresh pasta at low prices,
      tip: "Join the virtual queue, then wander round the market." }
  - { name: Wright Brothers Borough, aka: [Wright Brothers], area: Bankside, at: [51.5056, -0.0917],
      cuisine: [seafood], price: 3, serves: [lunch, dinner],
      hours: "12:00-22:00; Su 12:00-21:00", book: advised,
      why: Oysters and stout beside the market }
  - { name: Monmouth Coffee, aka: [Monmouth Coffee Company], area: Bankside, at: [51.5055, -0.0915],
      cuisine: [coffee], price: 1, serves: [snack], diets: [vegetarian],
      hours: "Mo-Sa 07:30-17:00; Dec 26,Jan 1 off",
      why: Filter coffee from a pioneering roaster }
  - { name: The Anchor & Hope, aka: [Anchor and Hope], area: South Bank, at: [51.5035, -0.1073],
      cuisine: [british, pub], price: 3, serves: [lunch, dinner],
      hours: "Mo 18:00-22:00; Tu-Sa 12:00-14:30,18:00-22:00; Su 12:30-15:00; Dec 24-Jan 1 off", book: advised,
      why: Big seasonal dishes in a plain pub }
  - { name: Wahaca Southbank, aka: [Wahaca], area: South Bank, at: [51.5069, -0.1163],
      cuisine: [mexican], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free],
      hours: "12:00-22:00", kids: great,
      why: Tacos in shipping containers by the river }
  - { name: M. Manze, aka: [Manze's], area: Tower Hill, at: [51.4958, -0.0828],
      cuisine: [british, pie-and-mash], price: 1, serves: [lunch], diets: [vegetarian, vegan],
      hours: "Mo-Sa 11:00-18:00; Dec 26,Jan 1 off",
      why: "Pie, mash and liquor on wooden benches" }
  - { name: The Dickens Inn, aka: [Dickens Inn], area: Tower Hill, at: [51.5064, -0.0704],
      cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian],
      hours: "12:00-22:00",
      why: Pub food on balconies over the marina }
  - { name: Le Pont de la Tour, area: Tower Hill, at: [51.5036, -0.0737],
      cuisine: [french], price: 4, serves: [lunch, dinner],
      hours: "12:00-15:00,17:30-22:00", book: advised, kids: dull,
      why: French classics facing Tower Bridge }
  - { name: Sweetings, area: The City, at: [51.5125, -0.0927],
      cuisine: [seafood, british], price: 3, serves: [lunch],
      hours: "Mo-Fr 11:30-15:00; Dec 24-Jan 2 off", kids: dull,
      why: The bankers' fish lunch since 1889 }
  - { name: St. John, aka: [St John Smithfield], area: The City, at: [51.5204, -0.1014],
      cuisine: [british], price: 3, serves: [lunch, dinner],
      hours: "Mo-Sa 12:00-15:00,18:00-22:30; Su 12:00-16:00; Dec 24-Jan 1 off", book: advised, kids: dull,
      why: Bone marrow and nose-to-tail cooking }
  - { name: The Blackfriar, aka: [The Black Friar], area: The City, at: [51.5121, -0.1037],
      cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian],
      hours: "12:00-22:00",
      why: Pies beneath friezes of merry monks }
  - { name: Beigel Bake, aka: [Brick Lane Beigel Bake], area: Shoreditch, at: [51.5245, -0.0717],
      cuisine: [bakery, jewish], price: 1, serves: [breakfast, lunch, snack],
      hours: "24/7",
      why: Hot salt beef beigels at any hour }
  - { name: Tayyabs, area: Shoreditch, at: [51.5172, -0.0634],
      cuisine: [pakistani, punjabi], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian],
      hours: "12:00-23:00", book: advised,
      why: Sizzling Punjabi lamb chops since 1972,
      tip: "It sells no alcohol, but you may bring your own." }
  - { name: E. Pellicci, aka: [Pellicci's], area: Shoreditch, at: [51.5265, -0.0634],
      cuisine: [british, italian, cafe], price: 1, serves: [breakfast, lunch], diets: [vegetarian],
      hours: "Mo-Sa 08:00-15:30; Dec 24-Jan 2 off",
      why: "Fry-ups and banter, one family since 1900" }
  - { name: Poppies Spitalfields, aka: [Poppie's Fish & Chips], area: Shoreditch, at: [51.5203, -0.0741],
      cuisine: [british, fish-and-chips], price: 2, serves: [lunch, dinner],
      hours: "11:00-22:00", kids: great,
      why: Fish and chips with a 1950s jukebox }
  - { name: Hawksmoor Spitalfields, aka: [Hawksmoor], area: Shoreditch, at: [51.5214, -0.0756],
      cuisine: [british, steak], price: 4, serves: [dinner], diets: [gluten-free],
      hours: "17:00-22:00; Su 12:00-20:00; Dec 24-Dec 26 off", book: advised,
      why: "British beef, grilled over charcoal" }
  - { name: Noble Rot Lamb's Conduit, aka: [Noble Rot], area: Bloomsbury, at: [51.5219, -0.1185],
      cuisine: [british, french, wine-bar], price: 3, serves: [lunch, dinner, drinks],
      hours: "Mo-Sa 12:00-14:30,18:00-21:30; Dec 24-Jan 1 off", book: advised, kids: dull,
      why: Serious wine and unfussy cooking }
  - { name: Ciao Bella, area: Bloomsbury, at: [51.5231, -0.1190],
      cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian],
      hours: "12:00-22:30; Dec 26 off", book: advised, kids: great,
      why: A noisy old trattoria with huge portions }
  - { name: Museum Tavern, area: Bloomsbury, at: [51.5181, -0.1259],
      cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks],
      hours: "11:30-22:00",
      why: A Victorian pub facing the British Museum }
  - { name: Ognisko, area: South Kensington, at: [51.4990, -0.1741],
      cuisine: [polish], price: 3, serves: [lunch, dinner], diets: [vegetarian],
      hours: "12:00-15:00,17:30-22:00; Dec 24-Dec 26 off", book: advised,
      why: Dumplings and vodka in the Polish club }
  - { name: V&A Café, aka: [V&A refreshment rooms], area: South Kensington, at: [51.4973, -0.1724],
      cuisine: [cafe, british], price: 2, serves: [lunch, snack], diets: [vegetarian],
      hours: "10:00-17:00; Dec 24-Dec 26 off",
      why: Lunch in the first museum café of all }
  - { name: Comptoir Libanais South Kensington, aka: [Comptoir Libanais], area: South Kensington, at: [51.4948, -0.1735],
      cuisine: [lebanese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, halal],
      hours: "10:00-22:00", kids: great,
      why: Mezze and grills near the museums }
  - { name: Serpentine Bar & Kitchen, area: Hyde Park, at: [51.5050, -0.1598],
      cuisine: [cafe, pizza], price: 2, serves: [lunch, snack], diets: [vegetarian],
      hours: "08:00-18:00; Nov-Feb 08:00-16:00", kids: great,
      why: Pizza and salads at the edge of the lake }
  - { name: The Churchill Arms, aka: [Churchill Arms], area: Notting Hill, at: [51.5069, -0.1948],
      cuisine: [thai, pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian],
      hours: "12:00-21:30",
      why: Thai curries in a pub buried in flowers }
  - { name: Granger & Co. Notting Hill, aka: [Granger and Co], area: Notting Hill, at: [51.5146, -0.1977],
      cuisine: [australian], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian],
      hours: "08:00-22:00",
      why: Ricotta hotcakes and bright salads }
  - { name: The Golden Hind, aka: [Golden Hind], area: Marylebone, at: [51.5171, -0.1505],
      cuisine: [british, fish-and-chips], price: 2, serves: [lunch, dinner],
      hours: "Mo-Sa 12:00-15:00,18:00-22:00; Dec 26,Jan 1 off",
      why: Frying fish on this lane since 1914 }
  - { name: Lemonia, area: Camden, at: [51.5412, -0.1574],
      cuisine: [greek], price: 3, serves: [lunch, dinner], diets: [vegetarian],
      hours: "Mo-Sa 12:00-15:00,18:00-22:30; Su 12:00-15:30; Dec 26 off", book: advised,
      why: Primrose Hill's family Greek taverna }
  - { name: Goddards at Greenwich, aka: [Goddards], area: Greenwich, at: [51.4813, -0.0086],
      cuisine: [british, pie-and-mash], price: 1, serves: [lunch], diets: [vegetarian],
      hours: "10:00-19:30; Dec 26 off", kids: great,
      why: Pies and crumbles from an 1890 firm }
  - { name: Trafalgar Tavern, area: Greenwich, at: [51.4847, -0.0043],
      cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks],
      hours: "12:00-22:00",
      why: Whitebait at bow windows over the Thames }
  - { name: The Spaniards Inn, aka: [Spaniards Inn], area: Hampstead, at: [51.5700, -0.1740],
      cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian],
      hours: "12:00-21:30", book: advised,
      why: An old tollgate inn with a big garden }
  - { name: The Original Maids of Honour, aka: [Newens], area: Kew, at: [51.4819, -0.2877],
      cuisine: [british, bakery], price: 2, serves: [lunch, snack], diets: [vegetarian],
      hours: "09:00-17:30; Dec 26 off",
      why: Savoury pies and Tudor curd tarts }
dayTrips:
  - name: Windsor
    at: [51.4830, -0.6080]
    by: train
    minutes: 65
    around: taxi
    how: Go from Paddington with a change at Slough, or take the slower direct train from Waterloo.
    about: A Thames-side town beneath the oldest castle still lived in, with Eton just over the bridge.
    sights:
      - { name: Windsor Castle, aka: [St George's Chapel],
          is: castle, at: [51.4839, -0.6044], fame: 4, minutes: 180, tags: [history, architecture, art], setting: mixed, price: 3,
          hours: "Th-Mo 10:00-17:15; Nov-Feb Th-Mo 10:00-16:15; Dec 26 off", best: morning, book: advised, effort: moderate,
          why: A royal home for nine centuries,
          about: "The visit takes in the State Apartments, Queen Mary's Dolls' House and the chapel where Elizabeth II is buried.",
          tip: The chapel is closed to sightseers on Sundays. }
      - { name: The Long Walk, aka: [Windsor Great Park],
          is: park, at: [51.4770, -0.6035], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0,
          hours: "24/7",
          why: A dead-straight avenue from the castle,
          about: "Four kilometres of chestnuts and planes lead into a deer park, and the first stretch gives the view." }
      - { name: Eton High Street, aka: [Eton, Eton College],
          is: quarter, at: [51.4890, -0.6095], fame: 2, minutes: 45, tags: [history, architecture], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: School tailors and a Gothic chapel,
          about: A footbridge leads past old shopfronts to the gates of the college founded in 1440. }
    eateries:
      - { name: The Two Brewers, at: [51.4806, -0.6040],
          cuisine: [british, pub], price: 2, serves: [lunch, dinner],
          hours: "12:00-21:00", book: advised, kids: no,
          why: A tiny old pub at the park gates }
      - { name: The Boatman, at: [51.4856, -0.6074],
          cuisine: [british, pub], price: 2, serves: [lunch, dinner], diets: [vegetarian],
          hours: "12:00-21:00",
          why: Pub food on a terrace by the Thames }
  - name: Oxford
    at: [51.7540, -1.2560]
    by: train
    minutes: 95
    how: Trains from Paddington take just under an hour, and the colleges are 15 minutes on foot from the station.
    about: England's oldest university, in honey-coloured quadrangles between two rivers.
    sights:
      - { name: Christ Church, aka: [Christ Church College],
          is: landmark, at: [51.7502, -1.2559], fame: 4, minutes: 90, tags: [architecture, history], setting: mixed, price: 2,
          hours: "Mo-Sa 10:00-17:00; Su 14:00-17:00; Dec 24-Dec 26 off", book: advised,
          why: The dining hall that inspired Hogwarts,
          about: The grandest college has its own cathedral and a meadow with longhorn cattle.,
          tip: "The hall closes for the students' lunch, from about noon to 14:00." }
      - { name: Bodleian Library and Radcliffe Camera, aka: [Bodleian Library, Radcliffe Camera, Divinity School],
          is: landmark, at: [51.7540, -1.2544], fame: 4, minutes: 70, tags: [architecture, history], setting: mixed, price: 2,
          hours: "Mo-Sa 09:00-17:00; Su 11:00-17:00; Dec 24-Jan 1 off", book: advised, kids: dull,
          why: Medieval reading rooms and a famous dome,
          about: Tours lead from the vaulted Divinity School up to a 15th-century library. }
      - { name: University Church tower, aka: [University Church of St Mary the Virgin],
          is: viewpoint, at: [51.7528, -1.2537], fame: 3, minutes: 35, tags: [views], setting: mixed, price: 1,
          hours: "Mo-Sa 09:30-17:00; Su 12:00-17:00; Dec 26 off", effort: moderate,
          why: The spires from 127 steps up,
          about: A narrow ledge looks straight down on Radcliffe Square and All Souls. }
      - { name: Pitt Rivers Museum, aka: [Oxford University Museum of Natural History],
          is: museum, at: [51.7587, -1.2554], fame: 3, minutes: 75, tags: [history, science], setting: indoor, price: 0,
          hours: "Tu-Su 10:00-17:00; Mo 12:00-17:00; Dec 24-Dec 26 off", kids: great,
          why: "Dim cases of masks, charms and canoes",
          about: "A Victorian hoard sorted by type, entered through a hall of dinosaurs and the remains of a dodo." }
      - { name: Ashmolean Museum, aka: [Ashmolean],
          is: museum, at: [51.7554, -1.2600], fame: 3, minutes: 80, tags: [art, history], setting: indoor, price: 0,
          hours: "10:00-17:00; Dec 24-Dec 26 off",
          why: Britain's first public museum,
          about: Egyptian shrines share the building with the Alfred Jewel and Guy Fawkes's lantern. }
    eateries:
      - { name: Turf Tavern, at: [51.7547, -1.2529],
          cuisine: [british, pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian],
          hours: "12:00-21:00",
          why: A low-beamed pub hidden down an alley }
  - name: Stonehenge and Salisbury
    aka: [Salisbury]
    at: [51.0705, -1.8060]
    by: train
    minutes: 110
    how: Take a train from Waterloo to Salisbury, where the Stonehenge tour bus leaves from the forecourt.
    about: The great stone circle on its chalk plain, paired with a cathedral city half an hour away.
    sights:
      - { name: Stonehenge,
          is: ruins, at: [51.1789, -1.8262], fame: 4, minutes: 150, tags: [history], setting: outdoor, price: 3,
          hours: "09:30-17:00; Apr-Aug 09:30-18:00; Jun 20,Jun 21 off", book: advised,
          why: "A ring of stones raised 4,500 years ago",
          about: A shuttle runs from the exhibition to a path that circles the stones at a short distance.,
          tip: "There is no shelter at all, so dress for wind." }
      - { name: Salisbury Cathedral,
          is: church, at: [51.0650, -1.7973], fame: 3, minutes: 90, tags: [architecture, history, religion], setting: indoor, price: 2,
          hours: "Mo-Sa 09:30-17:00; Su 12:30-16:00",
          why: "Britain's tallest spire, and Magna Carta",
          about: "Built mostly in 38 years of the 13th century, it keeps the best preserved of the four original charters." }
      - { name: Salisbury's Close and water meadows, aka: [Harnham Water Meadows],
          is: quarter, at: [51.0670, -1.8020], fame: 2, minutes: 45, tags: [architecture, nature], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: The view that Constable painted,
          about: A footpath leads from the canons' houses across sheep pasture to an old mill. }
    eateries:
      - { name: The Haunch of Venison, aka: [Haunch of Venison], at: [51.0687, -1.7970],
          cuisine: [british, pub], price: 2, serves: [lunch, dinner],
          hours: "12:00-15:00,17:30-21:00",
          why: Venison in a crooked medieval inn }
  - name: Hampton Court
    at: [51.4036, -0.3400]
    by: train
    minutes: 60
    how: Trains from Waterloo take 35 minutes, and the palace is just over the bridge from the station.
    about: Henry VIII's favourite palace, with formal gardens and a deer park on a bend of the Thames.
    sights:
      - { name: Hampton Court Palace, aka: [Hampton Court Maze],
          is: palace, at: [51.4034, -0.3375], fame: 4, minutes: 225, tags: [history, architecture, nature], setting: mixed, price: 3,
          hours: "We-Su 10:00-17:30; Nov-Mar We-Su 10:00-16:00; Jul 20-Aug 10:00-17:30; Dec 24-Dec 26 off", kids: great, book: advised,
          why: Tudor kitchens and a 300-year-old maze,
          about: "Half is Henry VIII's red-brick palace and half is Wren's Baroque one, and the gardens are included." }
      - { name: Bushy Park,
          is: park, at: [51.4110, -0.3360], fame: 2, minutes: 60, tags: [nature, animals], setting: outdoor, price: 0,
          hours: "24/7",
          why: Red deer among the bracken,
          about: A chestnut avenue runs from the palace's Lion Gate through a former hunting ground.,
          tip: "Keep 50 metres from the deer, above all in autumn." }
    eateries:
      - { name: The Mute Swan, at: [51.4050, -0.3418],
          cuisine: [british, pub], price: 2, serves: [lunch, dinner], diets: [vegetarian, gluten-free],
          hours: "12:00-21:00",
          why: A dining pub opposite the palace gates }
  - name: Harry Potter studios
    aka: [Leavesden, Watford]
    at: [51.6905, -0.4181]
    by: train
    minutes: 70
    how: Take a fast train from Euston to Watford Junction, then the shuttle bus, which is included in your ticket.
    about: The sound stages north of London where all eight Harry Potter films were made.
    sights:
      - { name: Warner Bros. Studio Tour, aka: [Harry Potter Studio Tour, The Making of Harry Potter, Warner Bros. Studio Tour London],
          is: theme-park, at: [51.6905, -0.4181], fame: 3, minutes: 240, tags: [art, adventure], setting: indoor, price: 4,
          hours: "09:30-20:00; Dec 26 off", kids: great, book: required,
          why: The real Great Hall and Diagon Alley,
          about: "A self-guided walk leads through the original sets, costumes and creatures. There are no rides.",
          tip: "It sells out months ahead, and no tickets are sold at the door." }
    eateries:
      - { name: Studio Tour Food Hall, at: [51.6903, -0.4184],
          cuisine: [british, cafe], price: 2, serves: [lunch, snack], diets: [vegetarian],
          hours: "10:00-17:00; Dec 26 off", kids: great,
          why: Hot meals in the studio's lobby }
