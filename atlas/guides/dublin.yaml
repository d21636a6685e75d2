name: Dublin
aka: [Baile Átha Cliath, Dublín, Dublino]
depth: full
country: IE
region: europe
timeZone: Europe/Dublin
at: [53.3430, -6.2610]
categories: [city]
tagline: Books, pubs and a bay full of walks
expect: >-
  Dublin is a low brick city on a wide bay, better for talk, music and history than for grand sights.
  The centre is walkable, the national museums are free, and cliffs and swimming coves are half an hour away by train.
  Beds and pints are expensive, most of all in Temple Bar. Showers pass through in every month,
  and nearly everything, pubs included, shuts on Christmas Day.
highlights:
  - The Book of Kells at Trinity College
  - A fiddle session in the corner of a pub
  - The cells and yards of Kilmainham Gaol
  - Bronze Age gold in the National Museum
  - The cliff path at Howth, then fish and chips
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [8, 9, 10, 13, 15, 18, 20, 19, 17, 14, 10, 8]
  lowC: [3, 3, 3, 5, 7, 10, 12, 12, 10, 8, 5, 3]
  rainDays: [12, 11, 10, 10, 10, 10, 10, 11, 10, 11, 12, 13]
closingDays: Dec 24-Dec 26 off
transport:
  mode: bus
  kmh: 14
  accessMinutes: 11
  advice: >-
    Walk the centre, and use buses or the two Luas tram lines for Kilmainham, Phoenix Park and Glasnevin.
    The DART railway follows the bay. A Leap Visitor Card covers all three; without one, do not count on paying by bank card on buses.
    Put out a hand to stop a bus.
areas:
  - { name: Grafton Street, aka: [Trinity, City Centre], at: [53.3420, -6.2600], stay: true,
      about: "The college, the shops and the thickest cluster of old pubs." }
  - { name: Georgian Dublin, aka: [Merrion Square], at: [53.3385, -6.2535], stay: true,
      about: "Brick terraces and garden squares around parliament and the national museums." }
  - { name: Temple Bar, at: [53.3450, -6.2650],
      about: "Cobbled lanes by the river, too noisy at night for most sleepers." }
  - { name: The Liberties, aka: [Liberties], at: [53.3410, -6.2770], stay: true,
      about: "The brewing and distilling quarter, west of the two cathedrals." }
  - { name: O'Connell Street, aka: [Northside, Parnell Square], at: [53.3510, -6.2610],
      about: "The broad main street of the north bank, historic and rough at the edges." }
  - { name: Smithfield, aka: [Stoneybatter], at: [53.3485, -6.2790], stay: true,
      about: "An old horse market and streets of cottages on the red tram line." }
  - { name: Docklands, at: [53.3475, -6.2440],
      about: "Glass offices and restored warehouses downstream of the Custom House." }
  - { name: Kilmainham, at: [53.3425, -6.3060],
      about: "A western suburb with the old gaol and a soldiers' hospital." }
  - { name: Phoenix Park, at: [53.3560, -6.3150],
      about: "Seven square kilometres of walled grassland north-west of the centre." }
  - { name: Glasnevin, aka: [Drumcondra], at: [53.3690, -6.2690],
      about: "Red-brick suburbs beyond the Royal Canal." }
hubs:
  - { name: Dublin Airport, is: airport, code: DUB, at: [53.4273, -6.2437], by: bus, minutes: 45,
      how: "There is no train. Dublin Express and Aircoach run to the centre from both terminals." }
  - { name: Heuston station, is: station, at: [53.3464, -6.2930], by: tram, minutes: 25,
      how: "Trains from Cork and Galway end here, beside the red Luas line into town." }
  - { name: Connolly station, is: station, at: [53.3512, -6.2497], by: walk, minutes: 20,
      how: "Belfast trains arrive here. Walk over the river, or ride the DART to Pearse." }
  - { name: Busáras, is: coach, at: [53.3497, -6.2520], by: walk, minutes: 15,
      how: "The coach station stands behind the Custom House, on the red Luas line." }
  - { name: Dublin Port, is: port, at: [53.3465, -6.1970], by: taxi, minutes: 25,
      how: "Ferries from Holyhead dock five kilometres out, and are met by taxis and a shuttle bus." }
dishes:
  - { name: Irish stew, for: meal, about: "Lamb, potato and onion in a clear broth, with brown soda bread." }
  - { name: coddle, for: meal, about: "Dublin's own pot of boiled sausages, bacon and potato, better than it looks." }
  - { name: seafood chowder, for: meal, about: "A creamy bowl of smoked haddock, salmon and mussels." }
  - { name: boxty, for: meal, about: "A potato pancake, usually folded round a filling." }
  - { name: a full Irish breakfast, for: meal, about: "Rashers, sausages and eggs with both black and white pudding." }
  - { name: a spice bag, for: snack, about: "Chips, fried chicken and chillies shaken together by a Chinese takeaway." }
  - { name: a pint of stout, for: drink, about: "Poured in two stages, so leave it on the bar until it is topped up." }
sights:
  - { name: Book of Kells, aka: [Old Library, Long Room, Library of Trinity College Dublin], is: museum, area: Grafton Street, at: [53.3439, -6.2567], fame: 5, minutes: 85, tags: [history, art], setting: indoor, price: 3, hours: "Mo-Sa 09:30-17:00; Su 12:00-16:30; Jan 1 off", best: morning, book: required,
      why: "A gospel book painted around 800", about: "Trinity College shows one opening of the manuscript at a time, with a digital display on the rest.", tip: "The Long Room's shelves are mostly empty for conservation, and it is due to close for works, so check what the ticket includes." }
  - { name: Guinness Storehouse, is: museum, area: The Liberties, at: [53.3419, -6.2867], fame: 5, minutes: 120, tags: [food, history, views], setting: indoor, price: 3, hours: "10:00-18:30", best: afternoon, book: advised,
      why: "Seven floors up to a pint with a view", about: "A former fermentation plant explains the brewing and the advertising, ending in a glass bar on the roof." }
  - { name: Kilmainham Gaol, is: museum, area: Kilmainham, at: [53.3418, -6.3098], fame: 5, minutes: 100, tags: [history], setting: indoor, price: 1, hours: "09:30-17:15; Dec 27 off", book: required,
      why: "Where the leaders of 1916 were shot", about: "A guided walk through the cold cells is the clearest account of how Ireland became independent.", tip: "Tickets appear online 28 days ahead and go quickly." }
  - { name: Temple Bar lanes, aka: [Temple Bar], is: nightlife, area: Temple Bar, at: [53.3455, -6.2641], fame: 4, minutes: 70, tags: [nightlife, music], setting: mixed, price: 2, hours: "12:00-01:00", best: evening, kids: no,
      why: "Ballads pouring out of every door", about: "The best-known pub district is loud, cheerful and filled almost wholly with visitors.", tip: "A pint costs a good deal less five minutes away." }
  - { name: St Patrick's Cathedral, is: church, area: The Liberties, at: [53.3394, -6.2714], fame: 4, minutes: 55, tags: [history, religion, architecture], setting: indoor, price: 2, hours: "Mo-Sa 09:30-17:00; Su 13:00-14:30",
      why: "Jonathan Swift's pulpit and grave", about: "Ireland's largest cathedral, hung with knights' banners and restored with Guinness money." }
  - { name: National Museum of Archaeology, aka: [National Museum of Ireland – Archaeology], is: museum, area: Georgian Dublin, at: [53.3403, -6.2550], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00; Su,Mo 13:00-17:00",
      why: "Bog bodies and prehistoric gold", about: "The Ardagh Chalice and the Tara Brooch share the building with finds from Viking Dublin." }
  - { name: Christ Church Cathedral, is: church, area: The Liberties, at: [53.3434, -6.2711], fame: 4, minutes: 55, tags: [history, religion, architecture], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Su 12:30-15:00",
      why: "A crypt with a mummified cat and rat", about: "Founded by a Norse king about 1030 and heavily remade by the Victorians." }
  - { name: St Stephen's Green, is: park, area: Grafton Street, at: [53.3385, -6.2595], fame: 4, minutes: 40, tags: [nature, history], setting: outdoor, price: 0, hours: "09:30-16:00; Mar,Oct 09:30-17:30; Apr-Sep 09:30-19:30", kids: great,
      why: "Ducks, flower beds and a playground", about: "A Victorian park where both sides held fire in 1916 so that the keeper could feed the birds." }
  - { name: Trinity College, aka: [Trinity College Dublin, Front Square], is: landmark, area: Grafton Street, at: [53.3445, -6.2590], fame: 4, minutes: 35, tags: [architecture, history], setting: outdoor, price: 0, hours: "08:00-18:00; Dec 27-Jan 1 off",
      why: "The cobbled squares of Wilde and Beckett", about: "An arch on College Green opens onto lawns, a bell tower and a cricket pitch." }
  - { name: National Gallery of Ireland, is: gallery, area: Georgian Dublin, at: [53.3409, -6.2525], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 0, hours: "Tu-Sa 09:15-17:30; Su,Mo 11:00-17:30",
      why: "A lost Caravaggio and Jack B. Yeats", about: "The Taking of Christ, found in a Jesuit dining room, hangs near a Vermeer." }
  - { name: EPIC The Irish Emigration Museum, aka: [EPIC], is: museum, area: Docklands, at: [53.3484, -6.2480], fame: 4, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "10:00-18:30", kids: great,
      why: "Why ten million people left", about: "Twenty interactive rooms in the vaults of a tobacco warehouse, with a passport to stamp in each." }
  - { name: Grafton Street buskers, aka: [Grafton Street, Molly Malone statue], is: quarter, area: Grafton Street, at: [53.3418, -6.2599], fame: 4, minutes: 40, tags: [shopping, music, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "The shopping street that is also a stage", about: "Singers take turns between the college and the green, round the corner from Molly Malone's barrow." }
  - { name: Ha'penny Bridge, aka: [Liffey Bridge], is: viewpoint, area: Temple Bar, at: [53.3463, -6.2631], fame: 4, minutes: 15, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A white iron arch over the Liffey", about: "The footbridge of 1816 is named after the toll that it charged for a century." }
  - { name: Chester Beatty, aka: [Chester Beatty Library], is: museum, area: Temple Bar, at: [53.3421, -6.2673], fame: 3, minutes: 75, tags: [art, religion, history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00; Jan off",
      why: "Korans, papyri and Japanese scrolls", about: "A mining magnate's manuscripts, beside the garden behind Dublin Castle.", tip: "It closed with the castle for the 2026 EU presidency, so confirm that it has reopened." }
  - { name: Dublin Castle, is: castle, area: Temple Bar, at: [53.3430, -6.2673], fame: 3, minutes: 65, tags: [history, architecture], setting: indoor, price: 1, hours: "09:45-17:45; Dec 27 off; Jan off", book: advised,
      why: "The seat of British rule until 1922", about: "More Georgian palace than fortress, with a throne room and the hall where presidents are inaugurated.", tip: "It was shut for Ireland's EU presidency in 2026, so check that visits have resumed." }
  - { name: Jameson Distillery Bow St, aka: [Old Jameson Distillery], is: activity, area: Smithfield, at: [53.3484, -6.2773], fame: 3, minutes: 70, tags: [food, history], setting: indoor, price: 3, hours: "12:00-18:00", kids: no, book: advised,
      why: "A whiskey tasting on the original site", about: "Production moved to Cork in the 1970s, and the old buildings host a brisk guided show." }
  - { name: Phoenix Park deer meadows, aka: [Phoenix Park, Fifteen Acres], is: park, area: Phoenix Park, at: [53.3566, -6.3260], fame: 3, minutes: 100, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great, effort: moderate,
      why: "Wild fallow deer by the president's house", about: "A herd introduced in the 1660s grazes near the Papal Cross.", tip: "Hire a bicycle at the Parkgate Street entrance, and do not feed the deer." }
  - { name: Dublin Zoo, is: zoo, area: Phoenix Park, at: [53.3540, -6.3040], fame: 3, minutes: 180, tags: [animals], setting: outdoor, price: 3, hours: "09:30-16:00; Mar-Sep 09:30-18:00", kids: great, book: advised,
      why: "Elephants and gorillas round two lakes", about: "Opened in 1831 and since enlarged with a savanna for giraffes and rhinos." }
  - { name: GPO Museum, aka: [General Post Office, GPO Witness History], is: museum, area: O'Connell Street, at: [53.3494, -6.2607], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "Tu-Sa 10:00-17:00; Jan 1,Mar 17 off",
      why: "Headquarters of the Easter Rising", about: "A film and exhibits lie under the working post office where the republic was proclaimed." }
  - { name: 14 Henrietta Street, is: museum, area: O'Connell Street, at: [53.3524, -6.2701], fame: 3, minutes: 80, tags: [history, local-life], setting: indoor, price: 2, hours: "We-Su 10:00-17:00; Dec 27-Jan 1 off", book: required,
      why: "A mansion that came to house 100 people", about: "Guides follow one building from Georgian wealth to tenement life in living memory." }
  - { name: Glasnevin Cemetery, is: landmark, area: Glasnevin, at: [53.3696, -6.2775], fame: 3, minutes: 100, tags: [history], setting: outdoor, price: 2, hours: "10:00-17:00", daylight: true, kids: dull,
      why: "O'Connell, Parnell and Michael Collins", about: "The grounds are free, but the storytelling tours are the reason to come." }
  - { name: National Botanic Gardens, is: garden, area: Glasnevin, at: [53.3725, -6.2718], fame: 3, minutes: 80, tags: [nature, architecture], setting: mixed, price: 0, hours: "10:00-16:30; Mar-Oct 10:00-17:00", kids: great,
      why: "Curved Victorian glasshouses", about: "Palms, orchids and a riverside rose garden, with a gate through to the cemetery." }
  - { name: Little Museum of Dublin, is: museum, area: Georgian Dublin, at: [53.3395, -6.2585], fame: 3, minutes: 55, tags: [history, local-life], setting: indoor, price: 2, hours: "09:30-17:00", book: advised,
      why: "The city's last century in half an hour", about: "A comic guided tour of objects donated by Dubliners, in a house on the green." }
  - { name: The Cobblestone, is: nightlife, area: Smithfield, at: [53.3498, -6.2779], fame: 3, minutes: 100, tags: [music, nightlife, local-life], setting: indoor, price: 1, hours: "17:00-23:30", best: evening, kids: no,
      why: "Traditional sessions every night", about: "Fiddlers and pipers play for each other in the front corner, and listeners keep their voices down." }
  - { name: O'Donoghue's, aka: [O'Donoghue's Pub], is: nightlife, area: Georgian Dublin, at: [53.3382, -6.2542], fame: 3, minutes: 80, tags: [music, nightlife], setting: indoor, price: 1, hours: "17:00-23:30", best: evening, kids: no,
      why: "The pub where The Dubliners began", about: "A narrow bar on Merrion Row, papered with photographs of the musicians who have played there." }
  - { name: Merrion Square, aka: [Oscar Wilde statue], is: park, area: Georgian Dublin, at: [53.3400, -6.2495], fame: 3, minutes: 35, tags: [architecture, nature], setting: outdoor, price: 0, hours: "10:00-16:30; Apr-Sep 10:00-19:30", kids: great,
      why: "Painted doors and Wilde on a rock", about: "Fanlit terraces surround a garden with a playground based on The Selfish Giant." }
  - { name: Marsh's Library, is: museum, area: The Liberties, at: [53.3391, -6.2705], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00; Dec 27-Jan 1,Mar 17 off",
      why: "Cages in which readers were locked", about: "Ireland's first public library has kept its oak bays as they were in 1707." }
  - { name: Teeling Distillery, aka: [Teeling Whiskey Distillery], is: activity, area: The Liberties, at: [53.3377, -6.2768], fame: 2, minutes: 70, tags: [food, science], setting: indoor, price: 2, hours: "12:00-18:00", kids: no, book: advised,
      why: "Three copper stills in the Liberties", about: "Opened in 2015 as the first new distillery in the city for more than a century." }
  - { name: Irish Museum of Modern Art, aka: [IMMA, Royal Hospital Kilmainham], is: gallery, area: Kilmainham, at: [53.3429, -6.3001], fame: 3, minutes: 80, tags: [art, architecture], setting: mixed, price: 0, hours: "Tu,Th-Sa 10:00-17:30; We 11:30-17:30; Su 12:00-17:30",
      why: "New art in a veterans' home of 1684", about: "Galleries run round an arcaded court, above a formal garden of box and gravel." }
  - { name: Jeanie Johnston, is: museum, area: Docklands, at: [53.3478, -6.2455], fame: 2, minutes: 55, tags: [history], setting: mixed, price: 2, hours: "10:00-16:00", kids: great, book: advised,
      why: "Below decks on a famine ship", about: "A replica of a barque that never lost a passenger, moored near the bronze Famine figures." }
  - { name: Collins Barracks, aka: [National Museum of Decorative Arts and History], is: museum, area: Smithfield, at: [53.3484, -6.2860], fame: 2, minutes: 90, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00; Su,Mo 13:00-17:00",
      why: "Eileen Gray and a gun-running yacht", about: "Silver, furniture and Irish soldiering, arranged round a vast parade ground." }
  - { name: Museum of Literature Ireland, aka: [MoLI, Newman House], is: museum, area: Georgian Dublin, at: [53.3368, -6.2603], fame: 2, minutes: 70, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:30-17:30", kids: dull,
      why: "Copy number one of Ulysses", about: "Irish writers are heard and read in the stuccoed houses where Joyce went to university." }
  - { name: Croke Park, aka: [GAA Museum], is: stadium, area: Glasnevin, at: [53.3607, -6.2505], fame: 2, minutes: 120, tags: [sport, history], setting: mixed, price: 2, hours: "Mo-Sa 10:00-17:00; Jan 1,Mar 17 off", kids: great, book: advised,
      why: "Try hurling at the home of Gaelic games", about: "An 82,000-seat ground for amateur sport, with a tour and a hands-on museum.", tip: "Tours do not run on match days." }
  - { name: Dublinia, is: museum, area: The Liberties, at: [53.3431, -6.2724], fame: 2, minutes: 75, tags: [history], setting: indoor, price: 2, hours: "10:00-17:30", kids: great,
      why: "Viking streets, smells included", about: "Life-size scenes and dressing-up clothes in the hall across the bridge from Christ Church." }
  - { name: George's Street Arcade, aka: [South City Markets], is: market, area: Grafton Street, at: [53.3426, -6.2639], fame: 2, minutes: 30, tags: [shopping, local-life], setting: indoor, price: 0, hours: "Mo-Sa 10:00-18:00; Su 12:00-18:00; Jan 1 off", best: morning,
      why: "Records and books in a red-brick hall", about: "A turreted market of 1881 with stalls down the middle." }
  - { name: Temple Bar Food Market, aka: [Meeting House Square], is: market, area: Temple Bar, at: [53.3450, -6.2655], fame: 2, minutes: 35, tags: [food], setting: outdoor, price: 0, hours: "Sa 10:00-15:30; Dec 27-Jan 5 off", best: morning,
      why: "Saturday farmhouse cheese and cider", about: "Growers and bakers fill one small square." }
  - { name: Iveagh Gardens, is: garden, area: Georgian Dublin, at: [53.3353, -6.2612], fame: 2, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "10:00-15:30; Mar-Oct 10:00-18:00; Jul off",
      why: "A cascade hidden behind the terraces", about: "Sunken lawns and a small maze, entered from Clonmel Street and given over to concerts in July." }
  - { name: Grand Canal Dock, aka: [Samuel Beckett Bridge], is: quarter, area: Docklands, at: [53.3440, -6.2390], fame: 2, minutes: 45, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A harp-shaped bridge and open water", about: "Cross Calatrava's span to a basin ringed by technology offices and a Libeskind theatre." }
  - { name: Abbey Theatre, is: show, area: O'Connell Street, at: [53.3486, -6.2572], fame: 2, minutes: 150, tags: [art, history], setting: indoor, price: 3, hours: "Mo-Sa 19:15-22:00", best: evening, kids: dull, book: required,
      why: "An Irish play at the national theatre", about: "Founded by Yeats and Lady Gregory in 1904, it mixes new writing with Synge and O'Casey.", tip: "The stage is dark between productions, so look at the dates." }
  - { name: War Memorial Gardens, aka: [Irish National War Memorial Gardens], is: garden, area: Kilmainham, at: [53.3442, -6.3170], fame: 1, minutes: 40, tags: [nature, history], setting: outdoor, price: 0, hours: "10:00-16:00; Apr-Sep 10:00-19:00",
      why: "Lutyens's sunken rose gardens", about: "Granite pergolas beside the Liffey remember the Irish dead of the First World War." }
  - { name: The Long Hall, is: nightlife, area: Grafton Street, at: [53.3418, -6.2653], fame: 2, minutes: 55, tags: [nightlife, architecture], setting: indoor, price: 1, hours: "13:00-23:00", best: evening, kids: no,
      why: "Mahogany, mirrors and conversation", about: "A bar fitted out in 1881 and left alone since." }
  - { name: Garden of Remembrance, is: garden, area: O'Connell Street, at: [53.3538, -6.2636], fame: 1, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "09:30-16:00; Apr-Sep 08:30-18:00",
      why: "Children turning into swans", about: "A cross-shaped pool on Parnell Square honours those who died for independence." }
eateries:
  - { name: The Brazen Head, area: The Liberties, at: [53.3449, -6.2763], cuisine: [irish, pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:30-21:00",
      why: "Stew in a cobbled coaching inn" }
  - { name: Leo Burdock, area: The Liberties, at: [53.3429, -6.2700], cuisine: [fish-and-chips], price: 1, serves: [lunch, dinner], hours: "12:00-22:00", kids: great,
      why: "Cod and chips in paper since 1913", tip: "There are no seats, so carry it to the park by St Patrick's." }
  - { name: The Winding Stair, area: Temple Bar, at: [53.3466, -6.2637], cuisine: [irish], price: 3, serves: [lunch, dinner], hours: "We-Su 12:00-15:00,17:30-21:30", book: advised,
      why: "Irish produce above a bookshop" }
  - { name: Gallagher's Boxty House, area: Temple Bar, at: [53.3456, -6.2630], cuisine: [irish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30",
      why: "Potato pancakes, coddle and stew" }
  - { name: Bewley's, aka: [Bewley's Grafton Street], area: Grafton Street, at: [53.3415, -6.2603], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-17:00",
      why: "Tea under Harry Clarke's windows" }
  - { name: Cornucopia, area: Grafton Street, at: [53.3430, -6.2617], cuisine: [vegan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "11:00-20:00",
      why: "Wholefood by the trayful since 1986" }
  - { name: Davy Byrnes, area: Grafton Street, at: [53.3418, -6.2594], cuisine: [irish, seafood, pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-21:00",
      why: "Leopold Bloom's gorgonzola sandwich" }
  - { name: Trocadero, area: Grafton Street, at: [53.3434, -6.2619], cuisine: [irish, steak], price: 3, serves: [dinner], hours: "Tu-Sa 17:00-22:30", book: advised,
      why: "Red velvet and actors' portraits" }
  - { name: O'Neill's, area: Grafton Street, at: [53.3439, -6.2608], cuisine: [irish, pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-21:30",
      why: "Big plates in a warren of snugs" }
  - { name: Chapter One, area: O'Connell Street, at: [53.3544, -6.2640], cuisine: [french, fine-dining], price: 4, serves: [dinner], hours: "Tu-Sa 18:30-22:30; Dec 27-Jan 10 off", book: required, kids: no,
      why: "A long tasting menu in a basement" }
  - { name: The Church, aka: [The Church Café Bar], area: O'Connell Street, at: [53.3486, -6.2667], cuisine: [irish, pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-22:00",
      why: "Eat where Arthur Guinness was married" }
  - { name: Brother Hubbard North, area: O'Connell Street, at: [53.3473, -6.2683], cuisine: [middle-eastern, cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "09:00-15:00",
      why: "Turkish eggs on Capel Street" }
  - { name: Fish Shop, area: Smithfield, at: [53.3477, -6.2812], cuisine: [seafood, wine-bar], price: 3, serves: [dinner], hours: "Tu-Sa 17:00-21:30", book: advised, kids: dull,
      why: "Battered hake with serious wine" }
  - { name: John Kavanagh, aka: [The Gravediggers], area: Glasnevin, at: [53.3696, -6.2721], cuisine: [irish, pub], price: 1, serves: [lunch, drinks], hours: "Tu-Sa 12:00-15:00",
      why: "Coddle against the cemetery wall" }
  - { name: Etto, area: Georgian Dublin, at: [53.3382, -6.2538], cuisine: [italian], price: 3, serves: [dinner], hours: "Tu-Sa 17:30-21:30", book: required, kids: dull,
      why: "Mussels, then red wine prunes" }
  - { name: Matt the Thresher, area: Georgian Dublin, at: [53.3368, -6.2510], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:30",
      why: "Oysters and fish pie off Baggot Street" }
  - { name: The Fumbally, area: The Liberties, at: [53.3371, -6.2730], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "We-Sa 09:00-15:00",
      why: "Eggs and sourdough at odd tables" }
  - { name: The Patriots Inn, area: Kilmainham, at: [53.3422, -6.3075], cuisine: [pub], price: 2, serves: [drinks], hours: "12:30-23:00",
      why: "A pint across the road from the gaol" }
  - { name: Harbourmaster, aka: [Harbourmaster Bar and Restaurant], area: Docklands, at: [53.3497, -6.2485], cuisine: [irish, pub], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:00",
      why: "Chowder in the old dock offices" }
  - { name: Bunsen Temple Bar, area: Temple Bar, at: [53.3452, -6.2660], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "12:30-21:30", kids: great,
      why: "A menu that fits on a business card" }
dayTrips:
  - name: Howth
    at: [53.3885, -6.0700]
    by: train
    minutes: 45
    how: "The DART from Tara Street or Connolly takes about 30 minutes. Check that the train is for Howth and not Malahide."
    about: "A fishing harbour under a heathery headland at the north end of the bay."
    sights:
      - { name: Howth Cliff Walk, aka: [Howth Cliff Path Loop], is: hike, at: [53.3853, -6.0540], fame: 4, minutes: 135, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Gorse, seabirds and the Baily light", about: "A waymarked loop of about six kilometres above the Irish Sea.", tip: "The edge is unfenced, so skip it in fog or high wind." }
      - { name: Howth Harbour, is: quarter, at: [53.3905, -6.0680], fame: 3, minutes: 55, tags: [local-life, animals, food], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: great,
          why: "Seals waiting behind the trawlers", about: "Fishmongers line the west pier, and the east one leads to a small lighthouse." }
      - { name: Ireland's Eye boat trip, is: boat, at: [53.3920, -6.0700], fame: 2, minutes: 60, tags: [nature, animals], setting: outdoor, price: 3, hours: "Apr-Sep 11:00-17:00", kids: great,
          why: "Round a stack of nesting gannets", about: "Small boats circle the uninhabited island just offshore when the sea allows." }
    eateries:
      - { name: Beshoff Bros Howth, at: [53.3880, -6.0695], cuisine: [fish-and-chips], price: 1, serves: [lunch, dinner], hours: "12:00-21:00", kids: great,
          why: "Haddock to guard from the gulls" }
  - name: Glendalough
    aka: [Wicklow Mountains]
    at: [53.0110, -6.3270]
    by: bus
    minutes: 95
    how: "St Kevin's Bus leaves St Stephen's Green North in the morning and returns in the late afternoon. There are very few departures."
    about: "An early Christian monastery in a glacial valley with two lakes."
    sights:
      - { name: Glendalough monastic site, aka: [Glendalough], is: ruins, at: [53.0106, -6.3272], fame: 4, minutes: 60, tags: [history, religion], setting: outdoor, price: 0, hours: "24/7",
          why: "A 30-metre round tower among graves", about: "Stone churches survive from the settlement that St Kevin founded in the sixth century." }
      - { name: Green Road to the Upper Lake, aka: [Glendalough Upper Lake walk], is: hike, at: [53.0095, -6.3275], fame: 4, minutes: 100, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Oak woods and dark water under cliffs", about: "A level track passes the Lower Lake, with a short climb to Poulanass waterfall if you want it." }
    eateries:
      - { name: Glendalough Hotel, aka: [Casey's Bar and Bistro], at: [53.0116, -6.3262], cuisine: [irish, pub], price: 2, serves: [lunch], hours: "12:00-17:00",
          why: "Soup and lamb beside the monastery gate" }
  - name: Dalkey and Dún Laoghaire
    aka: [Dalkey, Dún Laoghaire]
    at: [53.2780, -6.1050]
    by: train
    minutes: 45
    around: train
    how: "Ride the DART south to Dalkey, then work back along the shore on foot or by train."
    about: "Granite harbours, bathing places and seaside villas on the south side of the bay."
    sights:
      - { name: Killiney Hill, is: viewpoint, at: [53.2657, -6.1118], fame: 3, minutes: 80, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
          why: "Two bays and the Wicklow hills", about: "Woodland steps lead to an obelisk built as famine relief in 1742." }
      - { name: Dalkey Castle, is: castle, at: [53.2779, -6.1056], fame: 2, minutes: 75, tags: [history], setting: indoor, price: 2, hours: "We-Mo 11:00-17:00; Dec 27-Jan 15 off", kids: great, book: advised,
          why: "An archer and a barber-surgeon at home", about: "Actors lead tours of a fortified merchant's house on the main street." }
      - { name: Forty Foot and Joyce Tower, aka: [Forty Foot, James Joyce Tower], is: landmark, at: [53.2890, -6.1137], fame: 3, minutes: 50, tags: [local-life, history, beach], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Where Ulysses opens and locals swim", about: "People plunge off the rocks all year, below the Martello tower in which Joyce spent six nights." }
      - { name: Dún Laoghaire East Pier, is: viewpoint, at: [53.2945, -6.1290], fame: 3, minutes: 55, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A kilometre out to sea on granite", about: "The customary Sunday walk goes to the lighthouse and back, with an ice cream." }
    eateries:
      - { name: Finnegan's of Dalkey, at: [53.2765, -6.1035], cuisine: [irish, pub], price: 2, serves: [lunch, drinks], hours: "Mo-Sa 12:30-15:00",
          why: "Seafood lunches in a family pub" }
